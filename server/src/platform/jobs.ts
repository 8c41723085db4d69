import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, runOnce, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';
import type { Job, Runtime } from './context';
import { createPool, type Db } from './database/connect';

export interface JobQueue {
  /** Works through the queue, and adds the minute tick to it, until `stop`. */
  start(): Promise<void>;
  /** Runs the jobs that are due now, and resolves once their results are stored. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

// Each minute's tick is a job of its own, in no named queue, so none waits on a killed worker's lock.
const CRONTAB = '* * * * * tick ?max=1';

const DRAIN_POLL_INTERVAL_MS = 10;

async function hasLockedJobs(db: Db): Promise<boolean> {
  const { rows } = await sql`select from graphile_worker.jobs where locked_at is not null limit 1`.execute(
    db,
  );
  return rows.length > 0;
}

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
    async drain() {
      await runOnce(options);
      // `runOnce` does not await the query that completes or fails a job.
      while (await hasLockedJobs(runtime.db)) await sleep(DRAIN_POLL_INTERVAL_MS);
    },
    async stop() {
      await runner?.stop();
      await pgPool.end();
    },
  };
}

/**
 * Hands back the jobs of a worker that was killed, which the queue itself would leave locked for four hours,
 * and drops those that have run out of tries. The queue keeps real time.
 */
export async function tidyJobs({ db }: Runtime): Promise<void> {
  await sql`
    select
      graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes' and task_identifier <> 'tick'
      )),
      array(select id from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and updated_at < now() - interval '7 days'
      )))
  `.execute(db);
}

/** Inside a transaction, the job is queued only if that commits. */
export async function addJob<Payload>(
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  delayMin = 0,
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}, max_attempts => ${job.maxAttempts},
    run_at => now() + make_interval(mins => ${delayMin})
  )`.execute(db);
}
