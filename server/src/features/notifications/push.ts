import type { InputOf } from '@tam/core/contract/route';
import type { Notification, notificationRoutes } from '@tam/core/notifications/contract';
import { PUSH_CHANNEL } from '@tam/core/notifications/push';
import { PUSH_TTL_MIN } from '@tam/core/notifications/reminders';
import { addMinutes, type Instant } from '@tam/core/time/instants';
import type { ExpoPushMessage, ExpoPushReceipt } from 'expo-server-sdk';
import type { Job, Runtime, Write } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { addJob } from '../../platform/jobs';
import { PUSH_JOB } from '../../platform/notices';
import { PUSH_CHUNK } from '../../platform/push';

const RECEIPTS_AFTER_MIN = 15;
const RESEND_AFTER_MIN = 1;
/** Keeps a message under Expo's 4,096 bytes in any script. */
const MOST_CHARACTERS = 200;

const clipped = (text: string): string => [...text].slice(0, MOST_CHARACTERS).join('');

const toUnixSeconds = (instant: Instant): number => Math.floor(Date.parse(instant) / 1000);

type Message = ExpoPushMessage & { to: string };

function nameOfRef({ kind }: Notification): string {
  if (kind.startsWith('task-') || kind === 'encouragement') return 'taskId';
  return kind.startsWith('leave-') ? 'leaveId' : 'refId';
}

/** Expo's `expiration`, in Unix seconds. Without it, a push to an offline phone can be delivered weeks later. */
function getExpiration({ kind, at }: Notification): number | undefined {
  const ttlMin = PUSH_TTL_MIN[kind];
  return ttlMin === undefined ? undefined : toUnixSeconds(addMinutes(at, ttlMin));
}

const isExpired = ({ expiration }: Message, now: Instant): boolean =>
  expiration !== undefined && expiration <= toUnixSeconds(now);

function messageOf(row: Notification & { token: string; key: string | null }): Message {
  const { kind, link } = row;
  const [title, key] = [clipped(row.title), row.key ?? row.id];
  return {
    to: row.token,
    title,
    body: clipped(row.body),
    data: { kind, title, [nameOfRef(row)]: row.refId, link, key },
    // Android replaces a local reminder that has the same tag.
    tag: key,
    sound: 'default',
    priority: 'high',
    expiration: getExpiration(row),
    channelId: PUSH_CHANNEL,
  };
}

/** A token belongs to one phone, so it follows whoever signed in there last. */
export async function registerPushToken(
  { db, actor }: Write,
  { token }: InputOf<typeof notificationRoutes.registerPushToken>,
): Promise<void> {
  const owner = { memberId: actor.id, sessionId: actor.sessionId };
  await db.deleteFrom('push_tokens').where('sessionId', '=', actor.sessionId).execute();
  await db
    .insertInto('push_tokens')
    .values({ token, ...owner })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
    .execute();
}

const errorOf = (outcome: ExpoPushReceipt | undefined): string | null =>
  outcome?.status === 'error' ? (outcome.details?.error ?? 'Unknown') : null;

async function dropDeadTokens(
  { db, log }: Runtime,
  outcomes: [token: string, outcome: ExpoPushReceipt | undefined][],
): Promise<void> {
  const dead: string[] = [];
  for (const [token, outcome] of outcomes) {
    const cause = errorOf(outcome);
    if (cause === 'DeviceNotRegistered') dead.push(token);
    else if (cause) log.warn({ cause }, 'A push was not delivered');
  }
  await db.deleteFrom('push_tokens').where('token', '=', anyOf(dead)).execute();
}

const checkReceipts: Job<{ tokenByTicket: Record<string, string> }> = {
  name: 'check-push-receipts',
  maxAttempts: PUSH_JOB.maxAttempts,
  async run(runtime, { tokenByTicket }) {
    const receipts = await runtime.push?.receipts(Object.keys(tokenByTicket));
    await dropDeadTokens(
      runtime,
      Object.entries(tokenByTicket).map(([ticket, token]) => [token, receipts?.[ticket]]),
    );
  },
};

/** A job for each chunk, so that a retry repeats none of the chunks that went through. */
const sendChunk: Job<{ messages: Message[] }> = {
  name: 'send-push-chunk',
  maxAttempts: PUSH_JOB.maxAttempts,
  async run(runtime, payload) {
    const messages = payload.messages.filter((message) => !isExpired(message, runtime.clock.now()));
    if (messages.length === 0) return;

    const tickets = (await runtime.push?.send(messages)) ?? [];
    const slowed = messages.filter((_, index) => errorOf(tickets[index]) === 'MessageRateExceeded');
    if (slowed.length === messages.length)
      throw new Error('The push service asks for fewer messages at a time.');
    if (slowed.length > 0) await addJob(runtime.db, sendChunk, { messages: slowed }, RESEND_AFTER_MIN);

    const tokenByTicket: Record<string, string> = {};
    for (const [index, { to }] of messages.entries()) {
      const ticket = tickets[index];
      if (ticket?.status === 'ok') tokenByTicket[ticket.id] = to;
    }
    await dropDeadTokens(
      runtime,
      messages.map(({ to }, index) => [to, tickets[index]]),
    );
    if (Object.keys(tokenByTicket).length > 0)
      await addJob(runtime.db, checkReceipts, { tokenByTicket }, RECEIPTS_AFTER_MIN);
  },
};

const sendPush: Job<{ ids: string[] }> = {
  ...PUSH_JOB,
  run: (runtime, { ids }) =>
    runtime.transaction(async (db) => {
      const rows = await db
        .selectFrom('notifications')
        .innerJoin('push_tokens', 'push_tokens.memberId', 'notifications.memberId')
        .selectAll('notifications')
        .select('token')
        .where('id', '=', anyOf(ids))
        .orderBy('seq')
        .execute();
      const messages = rows.map(messageOf);
      while (messages.length > 0) await addJob(db, sendChunk, { messages: messages.splice(0, PUSH_CHUNK) });
    }),
};

export const pushJobs = [sendPush, sendChunk, checkReceipts];
