import { ChoiceField, type Option } from '@tam/app/src/ui/fields/choice-field';
import type { ReactNode } from 'react';
import { LENSES, useLens } from './simulated-camera';
import { PLACES, usePlace } from './simulated-location';

const optionsOf = <Name extends string>(choices: Record<Name, unknown>): Option<Name>[] =>
  (Object.keys(choices) as Name[]).map((name) => ({ value: name, label: name }));

/** The dev panel's part for trying each check-in result at a desk. */
export function CheckInControls(): ReactNode {
  return (
    <>
      <ChoiceField
        label="Position"
        options={optionsOf(PLACES)}
        value={usePlace()}
        onChange={(place) => usePlace.setState(place)}
      />
      <ChoiceField
        label="Camera"
        options={optionsOf(LENSES)}
        value={useLens()}
        onChange={(lens) => useLens.setState(lens)}
      />
    </>
  );
}
