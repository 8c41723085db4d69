import { STATUS_CODES } from 'node:http';
import { notFound, Problem, refused } from '@tam/core/contract/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

/** Lost connections, conflicts between transactions, exhausted resources, shutdowns and disk faults. */
const PASSING_SQL_STATES = /^(08|25006|25P03|40|53|55|57|58)/;
/** pg reports a dead connection with a plain error that has no code. */
const LOST_CONNECTION =
  /connection terminated|connection error|timeout exceeded when trying to connect|not queryable|query read timeout/i;

function isOutage(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return PASSING_SQL_STATES.test(error.code ?? '');
  return 'syscall' in error || error instanceof AggregateError || LOST_CONNECTION.test(error.message);
}

function problemOf(error: Error & Partial<FastifyError>): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof pg.DatabaseError) {
    if (error.code === '23505') return refused('already_exists', 'That id or value is already in use.');
    if (error.code === '23503') return notFound('item');
  }
  if (error.statusCode === 413) return new Problem(413, 'too_large', 'This is too large to send.');
  if (error.statusCode && error.statusCode < 500)
    return new Problem(error.statusCode, 'bad_input', error.message);
  if (isOutage(error)) return new Problem(503, 'unavailable', 'The server is busy. Try again in a moment.');
  return new Problem(
    500,
    'server_error',
    'Something went wrong on the server. Try again, or tell your admin.',
  );
}

/** The one error handler: every failure leaves as a problem document. */
export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, errors } = problemOf(error);
  // Only the stack is logged: a database error's other fields can quote a whole row.
  if (status >= 500)
    request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
  void reply
    .status(status)
    .type('application/problem+json')
    .send(
      JSON.stringify({
        type: 'about:blank',
        title: STATUS_CODES[status],
        status,
        code,
        detail: message,
        errors,
      }),
    );
}
