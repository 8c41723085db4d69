import { expect, test } from 'vitest';
import * as input from './input';

test.each([
  ['id', 'Pick one.', 'UUID'],
  ['date', 'Pick a date.', 'YYYY-MM-DD'],
  ['time', 'Pick a time.', 'HH:mm'],
] as const)(
  'a missing %s is asked for in plain words, and a malformed one names its format',
  (kind, ask, format) => {
    const messagesFor = (value: unknown) =>
      input[kind].safeParse(value).error?.issues.map(({ message }) => message);
    expect(messagesFor(undefined)).toEqual([ask]);
    expect(messagesFor(null)).toEqual([ask]);
    expect(messagesFor('soon')?.[0]).toContain(format);
  },
);
