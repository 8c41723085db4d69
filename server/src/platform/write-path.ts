import { createHmac } from 'node:crypto';
import { actionTime, type WriteHeaders } from '@tam/core/contract/action-time';
import { Problem } from '@tam/core/contract/problem';
import { sql } from 'kysely';
import type { Read, Tx } from './context';
import type { Command } from './feature';
import { transact } from './transaction';

interface Attempt {
  command: Command;
  input: object;
  headers: WriteHeaders;
  /** Turns the command's result into the answer's body. */
  serialize: (result: unknown) => string | null;
}

/** Waits for any earlier attempt with this key to end, then finds the receipt that it left. */
async function findReceipt(
  { db }: Tx,
  memberId: string,
  key: string,
): Promise<{ fingerprint: string; answer: string | null } | undefined> {
  const wait = sql`select pg_advisory_xact_lock(hashtextextended(${memberId + key}, 2))`.compile(db);
  const find = db
    .selectFrom('receipts')
    .select(['fingerprint', 'answer'])
    .where('memberId', '=', memberId)
    .where('key', '=', key)
    .compile();
  const [, found] = await Promise.all([db.executeQuery(wait), db.executeQuery(find)]);
  return found.rows[0];
}

/** Runs a command in one transaction, at most once for each idempotency key, and gives the answer's body. */
export function runCommand(
  read: Read,
  { command, input, headers, serialize }: Attempt,
): Promise<string | null> {
  const { runtime, actor, companyId, now } = read;
  const time = actionTime(now, headers);
  const key = command.secretAnswer ? undefined : headers['idempotency-key'];
  const run = async (tx: Tx): Promise<string | null> =>
    serialize(await command.run({ ...read, ...tx, ...time }, input));

  return transact(
    runtime,
    { companyId, companyWide: command.companyWide, actorId: actor.id, now },
    async (tx) => {
      if (!key) return run(tx);

      // Keyed, because a plain hash of a body that holds a password could be guessed from a stolen database.
      const fingerprint = createHmac('sha256', runtime.settings.SESSION_SECRET)
        .update(command.route.name + JSON.stringify(input))
        .digest('base64url');
      const receipt = await findReceipt(tx, actor.id, key);
      if (receipt?.fingerprint === fingerprint) return receipt.answer;
      if (receipt) throw new Problem(422, 'key_reused', 'This Idempotency-Key was used for another request.');

      const answer = await run(tx);
      await tx.db
        .insertInto('receipts')
        .values({ memberId: actor.id, key, fingerprint, answer, at: now })
        .execute();
      return answer;
    },
  );
}
