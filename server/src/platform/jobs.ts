import { Logger, run, runOnce, type RunnerOptions } from 'graphile-worker';
import type { Job, Runtime } from './context';
import { createPool } from './database/connect';

export interface JobQueue {
  /** Works through the queue, and adds the minute tick to it, until `stop`. */
  start(): Promise<void>;
  /** Runs the jobs that are due now. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

// Each minute's tick is a job of its own, in no named queue, so none waits on a killed worker's lock.
const CRONTAB = '* * * * * tick ?max=1';

export function createJobQueue(runtime: Runtime, jobs: Job[], tick: () => Promise<void>): JobQueue {
  const pgPool = createPool({ connectionString: runtime.settings.DATABASE_URL, max: 4 });
  const options: RunnerOptions = {
    pgPool,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => runtime.log[`${level}` === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: {
      tick,
      ...Object.fromEntries(
        jobs.map((job) => [job.name, (payload: unknown) => job.run(runtime, payload as never)]),
      ),
    },
  };
  let runner: Awaited<ReturnType<typeof run>> | undefined;
  return {
    async start() {
      runner = await run({ ...options, concurrency: 3, crontab: CRONTAB });
    },
    drain: () => runOnce(options),
    async stop() {
      await runner?.stop();
      await pgPool.end();
    },
  };
}
