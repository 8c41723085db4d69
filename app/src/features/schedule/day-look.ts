import type { DayOutline } from '@tam/core/schedule/entities';
import { partOff } from '@tam/core/schedule/part-off';
import { dayInWords, hoursInWords } from '@tam/core/schedule/words';
import type { Tone } from '../../ui/theme';

interface DayLook {
  tone?: Tone;
  /** Lines that fit a seventh of a phone's width. */
  brief: string[];
  /** Lines for a table's cell. */
  full: string[];
}

export function lookOf(day: DayOutline): DayLook {
  const { shift, holidayName } = day;
  if (!day.employed) return { brief: ['–'], full: ['–'] };
  if (day.kind === 'weekend') return { brief: ['Off'], full: [dayInWords(day)] };
  if (day.kind === 'holiday')
    return { tone: 'accent', brief: ['Hol.'], full: ['Holiday', holidayName ?? ''] };
  const part = partOff(day);
  if (part === 'day') return { tone: 'info', brief: ['Leave'], full: [dayInWords(day)] };
  if (part) {
    const half = part === 'morning' ? 'Morning off' : 'Afternoon off';
    return { tone: 'info', brief: ['Half', 'leave'], full: [shift?.name ?? 'Working', half] };
  }
  if (!shift) return { tone: 'plain', brief: ['Work'], full: ['Working', dayInWords(day)] };
  return { tone: 'plain', brief: [shift.start, shift.end], full: [shift.name, hoursInWords(shift)] };
}
