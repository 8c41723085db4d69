import { addDays, type LocalDate } from '@tam/core/time/dates';
import { useDraft } from '../../sync/use-draft';
import { useDate } from '../../sync/use-now';

/** What was entered for a date and not yet submitted. It survives a restart, until its day is long over. */
export function useDayDraft<Value>(
  name: string,
  date: LocalDate,
): [Value | undefined, (value: Value | undefined) => void] {
  const [drafts = {}, setDrafts] = useDraft<Partial<Record<LocalDate, Value>>>(name);
  const oldest = addDays(useDate(), -2);
  const recent = Object.fromEntries(Object.entries(drafts).filter(([each]) => each >= oldest));
  return [drafts[date], (value) => setDrafts({ ...recent, [date]: value })];
}
