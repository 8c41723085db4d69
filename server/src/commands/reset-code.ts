import { codeInGroups, email, RESET_CODE_MIN } from '@tam/core/accounts/input';
import { findAccount } from '../features/accounts/account';
import { createResetCode } from '../features/accounts/reset-codes';
import { systemClock } from '../platform/clock';
import { connect } from '../platform/database/connect';
import { runEntry } from '../platform/entry';
import { readSettings, SetupError } from '../platform/settings';

// Prints a password reset code, for an admin who is locked out of a server that sends no mail.
runEntry(async () => {
  const address = email.safeParse(process.argv[2]).data;
  if (!address) throw new SetupError('Name the account: npm run reset-code -- name@example.com');
  const settings = readSettings(process.env);
  const { db, close } = connect(settings);
  try {
    const account = await findAccount(db, address);
    if (!account?.active) throw new SetupError(`No active member signs in as ${address}.`);
    const { code } = await createResetCode({ db, settings, now: systemClock.now() }, account);
    console.log(`Reset code for ${address}: ${codeInGroups(code)}`);
    console.log(`Enter it under "Forgot password?" within ${RESET_CODE_MIN} minutes.`);
  } finally {
    await close();
  }
});
