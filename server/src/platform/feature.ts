import type { InputOf, OutputOf, Route } from '@tam/core/contract/route';
import type { Job, Read, Runtime, Visit, Write } from './context';

type Run<Context, R extends Route> = (context: Context, input: InputOf<R>) => Promise<OutputOf<R>>;

export interface CommandOptions {
  /** Waits for the company's other writes and holds them off, so no member needs a lock of their own. */
  companyWide?: boolean;
  /** The answer holds a secret, so no receipt of it is stored. */
  secretAnswer?: boolean;
}

interface Handles<Kind, Context> {
  kind: Kind;
  route: Route;
  run(context: Context, input: object): Promise<unknown>;
}

export type Command = Handles<'command', Write> & CommandOptions;
export type Handler = Command | Handles<'query', Read> | Handles<'open', Visit>;

export interface Feature {
  handlers: Handler[];
  jobs?: Job[];
  /** Runs each minute, perhaps in two processes at once. It finds what is due by index. */
  tick?: (runtime: Runtime) => Promise<void>;
}

/** Answers a signed-in read. */
export const query = <R extends Route>(route: R, run: Run<Read, NoInfer<R>>): Handler => ({
  kind: 'query',
  route,
  run,
});

/** Answers a signed-in write, on the write path. */
export const command = <R extends Route>(
  route: R,
  run: Run<Write, NoInfer<R>>,
  options?: CommandOptions,
): Handler => ({
  kind: 'command',
  route,
  run,
  ...options,
});

/** Answers a route that needs no token. */
export const open = <R extends Route & { role: 'public' }>(
  route: R,
  run: Run<Visit, NoInfer<R>>,
): Handler => ({
  kind: 'open',
  route,
  run,
});
