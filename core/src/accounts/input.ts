import * as input from '../contract/input';

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MIN = 30;

const withoutGaps = (code: string): string => code.replace(/[\s-]/g, '');

export const email = input
  .requiredText(254, 'Enter your e-mail address.')
  .toLowerCase()
  .regex(/^[^\s@,;<>"]+@[^\s@,;<>"]+\.[^\s@,;<>".]+$/, 'Enter an e-mail address, such as name@example.com.');

export const password = input.verbatim(200).min(1, 'Enter your password.');

export const newPassword = input.verbatim(200).min(8, 'Use at least 8 characters.');

/** May be empty, which means that there is none. */
export const inviteCode = input.text(40).toUpperCase().overwrite(withoutGaps);

export const resetCode = input.requiredText(40, 'Enter the code.').overwrite(withoutGaps);

/** "ACDE FGHJ", which is easier to read out and to copy by hand. */
export const codeInGroups = (code: string): string => `${code.slice(0, 4)} ${code.slice(4)}`;
