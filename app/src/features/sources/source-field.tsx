import { sourceRoutes } from '@tam/core/sources/contract';
import type { SharedSource } from '@tam/core/sources/entities';
import { SOURCES, type Task } from '@tam/core/tasks/entities';
import { SOURCE_NAMES } from '@tam/core/tasks/words';
import { momentInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { ChoiceField, type Option } from '../../ui/fields/choice-field';
import { SelectField } from '../../ui/fields/select-field';

type Origin = Pick<Task, 'source' | 'sourceId'>;

interface Props extends Origin, Pick<Task, 'sourceName'> {
  onChange: (origin: Origin) => void;
  error?: string;
}

const LISTS = {
  project: sourceRoutes.listProjects,
  process: sourceRoutes.listProcesses,
  meeting: sourceRoutes.listMeetings,
};

function SourcePicker({
  source,
  sourceId,
  sourceName,
  onChange,
  error,
}: Props & { source: SharedSource }): ReactNode {
  const { timezone } = useMe().company;
  const today = useDate();
  const reading = useRead(LISTS[source], { limit: 200 });
  const options: Option<string>[] = (reading.data?.items ?? [])
    .filter((item) => !('archived' in item && item.archived))
    .map((item) =>
      'heldAt' in item
        ? { value: item.id, label: item.title, detail: momentInWords(item.heldAt, timezone, today) }
        : { value: item.id, label: item.name },
    );
  // A task keeps a source that has since been archived or removed, or that cannot be listed offline.
  if (sourceId && !options.some(({ value }) => value === sourceId)) {
    options.unshift({ value: sourceId, label: sourceName ?? `This ${source}` });
  }
  return (
    <SelectField
      label={SOURCE_NAMES[source]}
      options={[{ value: '', label: `No particular ${source}` }, ...options]}
      hint={
        reading.error && !reading.data
          ? reading.error.message
          : `Everyone in the company sees the tasks of a ${source}.`
      }
      error={error}
      value={sourceId ?? ''}
      onChange={(id) => onChange({ source, sourceId: id || null })}
    />
  );
}

/** Where a task comes from and, unless it is personal, from which project, process or meeting. */
export function SourceField(props: Props): ReactNode {
  const { source, onChange } = props;
  return (
    <>
      <ChoiceField
        label="Source"
        options={SOURCES.map((value) => ({ value, label: SOURCE_NAMES[value] }))}
        value={source}
        onChange={(picked) => picked !== source && onChange({ source: picked, sourceId: null })}
      />
      {source !== 'personal' && <SourcePicker {...props} source={source} />}
    </>
  );
}
