import closeWithGrace from 'close-with-grace';
import type { Server } from './create-server';
import { SetupError } from './platform/settings';

const SHUTDOWN_WAIT_MS = 20_000;

/** Listens and runs jobs until a signal comes, then lets the work in hand finish. Gives the address. */
export async function serve({ http, jobs, runtime }: Server): Promise<string> {
  const { HOST, PORT, RUN_JOBS } = runtime.settings;
  closeWithGrace({ delay: SHUTDOWN_WAIT_MS, logger: http.log }, async ({ err, signal }) => {
    http.log[err ? 'error' : 'info']({ signal, stack: err?.stack }, 'Shutting down');
    // A connection that is busy now would otherwise be kept alive after its answer.
    setInterval(() => http.server.closeIdleConnections(), 100).unref();
    await http.close();
  });
  if (RUN_JOBS) await jobs.start();
  return http.listen({ host: HOST, port: PORT }).catch((error: Error) => {
    throw new SetupError(`Cannot listen on ${HOST}:${PORT} (${error.message}). Set another HOST or PORT.`);
  });
}
