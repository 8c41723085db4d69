import { z } from 'zod';

/** An RFC 9457 problem document. */
export const problemDocument = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.record(z.string(), z.string()).optional(),
});

/** Why something was not done. Rules throw it, the server sends it, and the app's client throws it again. */
export class Problem extends Error {
  readonly status: number;
  readonly code: string;
  /** A message for each field at fault, by the field's dotted path. */
  readonly errors: Record<string, string> | undefined;

  constructor(status: number, code: string, detail: string, errors?: Record<string, string>) {
    super(detail);
    this.status = status;
    this.code = code;
    this.errors = errors;
  }
}

export const badInput = (field: string, detail: string): Problem =>
  new Problem(400, 'bad_input', detail, { [field]: detail });

export const notSignedIn = (): Problem => new Problem(401, 'not_signed_in', 'Sign in to continue.');

export const notAllowed = (): Problem => new Problem(403, 'not_allowed', 'Not allowed');

export const notFound = (thing: string): Problem =>
  new Problem(404, 'not_found', `That ${thing} does not exist, or was removed.`);

/** A rule says no. With `field`, a form shows the reason beside that field. */
export const refused = (code: string, detail: string, field?: string): Problem =>
  new Problem(409, code, detail, field ? { [field]: detail } : undefined);
