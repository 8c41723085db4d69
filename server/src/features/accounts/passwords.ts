import { hash, verify } from '@node-rs/argon2';
import { badInput } from '@tam/core/contract/problem';
import { dictionary } from '@zxcvbn-ts/language-common';

const COMMON = new Set(dictionary['passwords-common']);
/** The list leaves out repeats and runs, which zxcvbn finds by pattern. */
const REPEAT = /^(.{1,4})\1+$/su;
const RUNS = ['01234567890', 'abcdefghijklmnopqrstuvwxyz'].flatMap((run) => [
  run,
  [...run].reverse().join(''),
]);

/** Keyboards differ in how they compose a letter such as "é". */
const composed = (password: string): string => password.normalize('NFKC');

export function assertUncommon(password: string): void {
  const plain = composed(password).toLowerCase();
  if (COMMON.has(plain.trim()) || REPEAT.test(plain) || RUNS.some((run) => run.includes(plain))) {
    throw badInput('password', 'That password is too common. Try three or four unrelated words.');
  }
}

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(composed(password));

/** With no hash to compare it takes just as long, so the wait does not tell whether an account exists. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, composed(password));
  await hashPassword(password);
  return false;
}
