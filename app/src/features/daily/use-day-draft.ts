import { addDays, type LocalDate } from '@tam/core/time/dates';
import { useDraft } from '../../sync/use-draft';
import { useDate } from '../../sync/use-now';

const RETENTION_DAYS = 2;

/** Persists a draft for `date` under `name`. Each write deletes the drafts older than `RETENTION_DAYS`. */
export function useDayDraft<Value>(
  name: string,
  date: LocalDate,
): [Value | undefined, (value: Value | undefined) => void] {
  const [drafts = {}, setDrafts] = useDraft<Partial<Record<LocalDate, Value>>>(name);
  const minDate = addDays(useDate(), -RETENTION_DAYS);
  const retainedDrafts = Object.fromEntries(
    Object.entries(drafts).filter(([draftDate]) => draftDate >= minDate),
  );
  return [drafts[date], (value) => setDrafts({ ...retainedDrafts, [date]: value })];
}
