import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read';
import { SelectField } from '../../ui/fields/select-field';
import { Loaded } from '../../ui/loaded';

const LEVELS = ['Country', 'State or province', 'Region'];

interface Props {
  /** The places picked so far, widest first. */
  path: string[];
  onChange: (path: string[]) => void;
}

function PlaceField({ label, depth, path, onChange }: Props & { label: string; depth: number }): ReactNode {
  const wider = path.slice(0, depth);
  const within = wider.at(-1);
  const whole = within ? [{ value: '', label: 'Not a particular one' }] : [];
  return (
    <Loaded reading={useRead(scheduleRoutes.listHolidayPlaces, { within })}>
      {({ items }) =>
        items.length > 0 && (
          <SelectField
            label={label}
            options={[...whole, ...items.map(({ place, name }) => ({ value: place, label: name }))]}
            value={path[depth] ?? ''}
            onChange={(place) => onChange(place ? [...wider, place] : wider)}
          />
        )
      }
    </Loaded>
  );
}

/** A country, then each narrower place that has holidays of its own. */
export const PlaceFields = (props: Props): ReactNode =>
  LEVELS.slice(0, props.path.length + 1).map((label, depth) => (
    <PlaceField key={label} label={label} depth={depth} {...props} />
  ));
