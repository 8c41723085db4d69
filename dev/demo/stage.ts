import { randomUUID } from 'node:crypto';
import type { OutputOf, RequestOf, Route } from '@tam/core/contract/route';
import { addDays, type LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import { instantAt, localDate, type LocalTime } from '@tam/core/time/zones';
import type { DevServer } from '../server/create-dev-server';

/** Calls a route as one member. With `actedAt`, as a write that has waited on a phone since then. */
export type Call = <R extends Route>(
  route: R,
  input: RequestOf<R>,
  actedAt?: Instant,
) => Promise<OutputOf<R>>;

/** Where the demo's history is written down as scenes, and then played against the real server. */
export interface Stage {
  timezone: string;
  /** Stands before each e-mail address until the history is whole. */
  draftPrefix: string;
  /** The moment at which history ends. */
  present: Instant;
  today: LocalDate;
  /** A time of day, so many days from today. */
  moment(days: number, time: LocalTime): Instant;
  callerFor(token?: string): Call;
  at(moment: Instant, scene: () => Promise<unknown>): void;
  /** Plays the scenes in order of time up to the present. Those of one moment run together. */
  play(): Promise<void>;
}

export function createStage({ http, clock }: DevServer, timezone: string): Stage {
  const present = clock.now();
  const today = localDate(present, timezone);
  const scenes = new Map<Instant, (() => Promise<unknown>)[]>();

  return {
    timezone,
    draftPrefix: `${randomUUID()}.`,
    present,
    today,
    moment: (days, time) => instantAt(addDays(today, days), time, timezone),
    callerFor: (token) => async (route, input, actedAt) => {
      const path = route.path.replace(/:(\w+)/g, (_, name: string) => String(Reflect.get(input, name)));
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(actedAt && { 'x-acted-at': actedAt, 'x-sent-at': clock.now() }),
      };
      const answer = await http.inject({
        method: route.method,
        url: path,
        headers,
        payload: route.body && input,
      });
      if (answer.statusCode >= 400)
        throw new Error(`The demo's ${route.method} ${path} failed: ${answer.body}`);
      return (route.output && answer.json()) as never;
    },
    at: (moment, scene) => void scenes.set(moment, [...(scenes.get(moment) ?? []), scene]),
    async play() {
      for (const moment of [...scenes.keys()].filter((each) => each <= present).sort()) {
        clock.stoppedAt = moment;
        await Promise.all((scenes.get(moment) ?? []).map((scene) => scene()));
      }
    },
  };
}
