import { writeHeaders } from '@tam/core/contract/action-time';
import * as input from '@tam/core/contract/input';
import { Problem, problemDocument } from '@tam/core/contract/problem';
import { paramNames, statusOf, type Route } from '@tam/core/contract/route';
import type { FastifySchema, FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';

const MOST_ERRORS = 20;
const PARAMS: Record<string, z.ZodType> = {
  date: input.date,
  month: input.month,
};

/** A route as Fastify validates it and as the OpenAPI document describes it. */
export function schemaOf(route: Route): FastifySchema {
  const isPublic = route.role === 'public';
  const file = route.file && { content: { [route.file]: { schema: z.string().meta({ format: 'binary' }) } } };
  return {
    operationId: route.name,
    summary: route.summary,
    description: isPublic ? 'Needs no token.' : `Lowest role: ${route.role}.`,
    security: isPublic ? [] : [{ bearer: [] }],
    params:
      route.params ??
      z.object(Object.fromEntries(paramNames(route).map((name) => [name, PARAMS[name] ?? input.id]))),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.method !== 'GET' && !isPublic && { headers: writeHeaders }),
    response: { [statusOf(route)]: route.output ?? file ?? z.null(), default: problemDocument },
  };
}

function badInputOf({ issues }: z.ZodError): Problem {
  const errors: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MOST_ERRORS)) errors[path.join('.') || 'body'] ??= message;
  const detail = Object.entries(errors).map(([field, message]) => `${field}: ${message}`);
  return new Problem(400, 'bad_input', detail.join(' '), errors);
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data: unknown) => {
    // A body whose fields are all optional may be left out.
    const result = schema.safeParse(data ?? {});
    return result.success ? { value: result.data } : { error: badInputOf(result.error) };
  };

/** Writes only the fields that the contract names, so a handler may return whole rows. */
export function serializerOf({ output }: Route): (result: unknown) => string | null {
  if (!output) return () => null;
  let compiled: z.ZodType | undefined;
  return (result) => JSON.stringify((compiled ??= z.compile(output)).parse(result));
}
