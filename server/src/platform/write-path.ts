import { createHmac } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { actionTime, type WriteHeaders } from '@tam/core/contract/action-time';
import { Problem } from '@tam/core/contract/problem';
import type { Selectable } from 'kysely';
import pg from 'pg';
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
type Claim = Omit<Receipt, 'answer'>;

const MIN_CHECKSUM_LENGTH = 10_000;

/** Waits for any other attempt with this key to end, and fails if that one left a receipt. */
const claimKey = statement(({ memberId, key, fingerprint, at }: Claim, db) =>
  db.insertInto('receipts').values({ memberId, key, fingerprint, at }),
);

const saveAnswer = statement(({ memberId, key, answer }: Receipt, db) =>
  db.updateTable('receipts').set({ answer }).where('memberId', '=', memberId).where('key', '=', key),
);

const isKeyTaken = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.constraint === 'receipts_pkey';

/** Keyed, because a plain hash of a body that holds a password could be guessed from a stolen database. */
function computeFingerprint({ command, input }: Attempt, secret: string): string {
  // Escaping and hashing a base64 photo is slow. A checksum is enough to detect a key that is reused by mistake.
  const requestJson = JSON.stringify([command.route.name, input], (_, value: unknown) => {
    if (typeof value !== 'string' || value.length < MIN_CHECKSUM_LENGTH) return value;
    return { length: value.length, checksum: crc32(value) };
  });
  return createHmac('sha256', secret).update(requestJson).digest('base64url');
}

async function firstAnswerTo({ db }: Read, { memberId, key, fingerprint }: Claim): Promise<string | null> {
  const receipt = await db
    .selectFrom('receipts')
    .select(['fingerprint', 'answer'])
    .where('memberId', '=', memberId)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (receipt.fingerprint === fingerprint) return receipt.answer;
  throw new Problem(422, 'key_reused', 'This Idempotency-Key was used for another request.');
}

/** Runs a command in one transaction, at most once for each idempotency key, and gives the answer's body. */
export function runCommand(read: Read, attempt: Attempt): Promise<string | null> {
  const { runtime, actor, companyId, now } = read;
  const { command, input, headers, serialize } = attempt;
  const time = actionTime(now, headers);
  const options = { companyId, companyWide: command.companyWide, actorId: actor.id, now };
  const run = async (tx: Tx): Promise<string | null> =>
    serialize(await command.run({ ...read, ...tx, ...time }, input));

  const key = headers['idempotency-key'];
  if (!key || command.secretAnswer) return transact(runtime, options, run);

  const claim = {
    memberId: actor.id,
    key,
    fingerprint: computeFingerprint(attempt, runtime.settings.SESSION_SECRET),
    at: now,
  };
  return transact(runtime, options, async (tx) => {
    // A failed claim fails the transaction, so a repeat gets no further than the command's first statement.
    tx.send(claimKey(claim));
    const answer = await run(tx);
    if (answer !== null) tx.send(saveAnswer({ ...claim, answer }));
    return answer;
  }).catch((error: unknown) => {
    if (isKeyTaken(error)) return firstAnswerTo(read, claim);
    throw error;
  });
}
