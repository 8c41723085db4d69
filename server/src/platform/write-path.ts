import { createHmac } from 'node:crypto';
import { actionTime, type WriteHeaders } from '@tam/core/contract/action-time';
import { Problem } from '@tam/core/contract/problem';
import { sql, type Selectable } from 'kysely';
import type { Read, Tx } from './context';
import { statement } from './database/statement';
import type { Tables } from './database/tables';
import type { Command } from './feature';
import { transact } from './transaction';

interface Attempt {
  command: Command;
  input: object;
  headers: WriteHeaders;
  /** Turns the command's result into the answer's body. */
  serialize: (result: unknown) => string | null;
}

type Receipt = Selectable<Tables['receipts']>;

/** Waits for any earlier attempt with this key to end. */
const lockKey = statement(
  ({ name }: { name: string }) => sql`select pg_advisory_xact_lock(hashtextextended(${name}, 2))`,
);

const findReceipt = statement(({ memberId, key }: Pick<Receipt, 'memberId' | 'key'>, db) =>
  db
    .selectFrom('receipts')
    .select(['fingerprint', 'answer'])
    .where('memberId', '=', memberId)
    .where('key', '=', key),
);

const saveReceipt = statement(({ memberId, key, fingerprint, answer, at }: Receipt, db) =>
  db.insertInto('receipts').values({ memberId, key, fingerprint, answer, at }),
);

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
      tx.send(lockKey({ name: actor.id + key }));
      const [receipt] = (await tx.db.executeQuery(findReceipt({ memberId: actor.id, key }))).rows;
      if (receipt?.fingerprint === fingerprint) return receipt.answer;
      if (receipt) throw new Problem(422, 'key_reused', 'This Idempotency-Key was used for another request.');

      const answer = await run(tx);
      tx.send(saveReceipt({ memberId: actor.id, key, fingerprint, answer, at: now }));
      return answer;
    },
  );
}
