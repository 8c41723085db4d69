import { RESET_CODE_MIN } from '@tam/core/accounts/input';
import { sql } from 'kysely';
import type { Job, Visit } from '../../platform/context';
import { findAccount } from './account';
import { createResetCode } from './reset-codes';
import { spendTry } from './throttle';

/** The code is made here, so that the queue never holds one and its minutes start when it is sent. */
export const mailResetCode: Job<{ email: string }> = {
  name: 'mail-reset-code',
  maxAttempts: 8,
  async run(runtime, { email }) {
    const account = await findAccount(runtime.db, email);
    if (!account?.active || !runtime.mail) return;
    const { code } = await createResetCode({ ...runtime, now: runtime.clock.now() }, account);
    await runtime.mail.send({
      to: email,
      subject: 'Your password reset code',
      text: [
        'To set a new password for Task Attendance Management, enter this code:',
        code,
        `It works once, within ${RESET_CODE_MIN} minutes.`,
        'If you did not ask for it, ignore this mail. Your password stays as it is.',
      ].join('\n\n'),
    });
  },
};

/** Never looks the address up, so neither the answer nor its speed tells whether it has an account. */
export async function requestResetCode(visit: Visit, { email }: { email: string }): Promise<void> {
  if (!visit.runtime.mail) return;
  await spendTry({ ...visit, purpose: 'reset-mail', email });
  const { name, maxAttempts } = mailResetCode;
  await sql`select graphile_worker.add_job(
    ${name}, ${JSON.stringify({ email })}, max_attempts => ${maxAttempts}, job_key => ${`${name} ${email}`}
  )`.execute(visit.runtime.db);
}
