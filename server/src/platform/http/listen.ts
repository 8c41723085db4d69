import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { SetupError, type Settings } from '../settings';

const SHUTDOWN_WAIT_MS = 20_000;

/** Listens until a signal comes, then lets the requests and jobs in hand finish. Gives the address. */
export async function listen(http: FastifyInstance, { HOST, PORT }: Settings): Promise<string> {
  closeWithGrace({ delay: SHUTDOWN_WAIT_MS, logger: http.log }, async ({ err, signal }) => {
    http.log[err ? 'error' : 'info']({ signal, stack: err?.stack }, 'Shutting down');
    await http.close();
  });
  return http.listen({ host: HOST, port: PORT }).catch((error: Error) => {
    throw new SetupError(`Cannot listen on ${HOST}:${PORT} (${error.message}). Set another HOST or PORT.`);
  });
}
