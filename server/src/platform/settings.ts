import { z } from 'zod';

const whole = (min: number, max: number): z.ZodCoercedNumber =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);

const variables = z.object({
  DATABASE_URL: z
    .string("is missing: set it to PostgreSQL's address, such as postgres://user:password@localhost/tam")
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: whole(2, 200).default(10),
  DATABASE_TIMEOUT_S: whole(1, 3600).default(60),
  SESSION_SECRET: z
    .string('is missing: set it to a random text, such as the output of `openssl rand -hex 32`')
    .min(32, 'must have at least 32 characters'),
  SESSION_IDLE_DAYS: whole(1, 3650).default(90),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535).default(3000),
  DATA_DIR: z.string().default('.data'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
  TRUST_PROXY: z.string().optional(),
  ALLOW_NEW_COMPANIES: z.stringbool('must be true or false').default(true),
  RUN_JOBS: z.stringbool('must be true or false').default(true),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps address' }).optional(),
  MAIL_FROM: z.string().optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  TILE_URL: z.string().default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  TILE_ATTRIBUTION: z.string().default('© OpenStreetMap contributors'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const settings = variables.refine((all) => !all.SMTP_URL || all.MAIL_FROM, {
  path: ['MAIL_FROM'],
  error: "is missing: with SMTP_URL, set it to the sender's address",
});

export type Settings = z.infer<typeof settings>;
/** Where a company's data lives. */
export type StorageSettings = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>;

/** A fault in how the server is set up. Its message is all that the operator needs to read. */
export class SetupError extends Error {}

/** Reports every problem together. An empty variable counts as unset. */
function read<Values>(schema: z.ZodType<Values>, env: NodeJS.ProcessEnv): Values {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
  );
}

export const readSettings = (env: NodeJS.ProcessEnv): Settings => read(settings, env);

export const readStorageSettings = (env: NodeJS.ProcessEnv): StorageSettings =>
  read(variables.pick({ DATABASE_URL: true, DATA_DIR: true }), env);
