import { weekdaysInWords } from '../schedule/words';
import { counted } from '../time/words';
import type { Step, TaskProgress } from './entities';
import type { Rhythm } from './repeats';

export const progressInWords = ({ done, total }: TaskProgress): string => `${done} of ${total} done`;

/** When a step is due: "On the first day", or "After 3 days". */
export const offsetInWords = (offsetDays: number): string =>
  offsetDays === 0 ? 'On the first day' : `After ${counted(offsetDays, 'day')}`;

/** "3 steps over 8 days". */
export function stepsInWords(steps: readonly Step[]): string {
  const days = Math.max(...steps.map((step) => step.offsetDays)) + 1;
  return `${counted(steps.length, 'step')} ${days > 1 ? `over ${days} days` : 'in one day'}`;
}

function dayOfMonthInWords(day: number): string {
  if (day === 31) return 'last day';
  return `${day}${['st', 'nd', 'rd'][(day % 20) - 1] ?? 'th'}`;
}

function oftenInWords({ every, weekdays, startDate }: Rhythm): string {
  if (every === 'month') return `Monthly on the ${dayOfMonthInWords(Number(startDate.slice(8)))}`;
  return every === 'day' || new Set(weekdays).size === 7 ? 'Every day' : `Every ${weekdaysInWords(weekdays)}`;
}

/** "Every Mon, Thu" or "Monthly on the 1st, except days off". */
export const rhythmInWords = (rhythm: Rhythm): string =>
  oftenInWords(rhythm) + (rhythm.skipDaysOff ? ', except days off' : '');
