import type { Role } from '@tam/core/company/roles';
import type { ActionTime } from '@tam/core/contract/action-time';
import type { Hint, Topic } from '@tam/core/contract/live';
import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Database, Db, Send } from './database/connect';
import type { Mailer } from './mail';
import type { Notice } from './notices';
import type { PhotoStore } from './photos';
import type { PushSender } from './push';
import type { Settings } from './settings';

/** What an entry hands to `createServer`. */
export interface Parts {
  settings: Settings;
  clock: Clock;
  photos: PhotoStore;
  mail: Mailer | null;
  push: PushSender | null;
  /** The folder of the built browser app. Without it, only the API is served. */
  webRoot?: string;
}

/** Members by id, or the whole company. */
export type Audience = readonly string[] | 'everyone';

/** What open sockets are told once a transaction has committed: a hint, or to check their token again. */
export interface Signal {
  companyId: string;
  audience: Audience;
  message: Hint | 'recheck';
}

/** A running server, as jobs and the minute tick see it. */
export interface Runtime extends Parts, Database {
  log: FastifyBaseLogger;
  publish(signals: Signal[]): void;
}

export interface Job<Payload = never> {
  name: string;
  run(runtime: Runtime, payload: Payload): Promise<void>;
  maxAttempts: number;
}

/** The signed-in member behind a request. */
export interface Actor {
  id: string;
  companyId: string;
  sessionId: string;
  name: string;
  role: Role;
  managerId: string | null;
  /** The company's zone. */
  timezone: string;
}

/** One company at one moment. Every query keeps to `companyId`. */
export interface Scope {
  runtime: Runtime;
  db: Db;
  companyId: string;
  now: Instant;
}

/** A transaction. Its notifications and hints take effect only if it commits. */
export interface Tx extends Scope {
  /** Locks `keys` (member ids, or a device key) until the transaction ends. Call it once, before any write. */
  lock(keys: readonly string[]): Promise<void>;
  /** For a write whose answer is not needed, which then shares a round trip with what follows. */
  send: Send;
  notify(notice: Notice): void;
  hint(topic: Topic, id: string | null, audience: Audience): void;
  /** Closes those of these members' sockets whose token no longer holds. */
  recheckSockets(memberIds: readonly string[]): void;
}

/** What a query is given. */
export interface Read extends Scope {
  actor: Actor;
  /** The calendar date of `now` in the company's zone. */
  today: LocalDate;
}

/** What a command is given. */
export interface Write extends Read, Tx, ActionTime {}

/** What a public route is given. */
export interface Visit {
  runtime: Runtime;
  now: Instant;
  ip: string;
}
