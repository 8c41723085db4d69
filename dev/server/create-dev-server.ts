import cors from '@fastify/cors';
import * as input from '@tam/core/contract/input';
import { createServer, type Server } from '@tam/server/create-server';
import { smtpMailer, type Mailer } from '@tam/server/platform/mail';
import { diskPhotos } from '@tam/server/platform/photos';
import { readSettings } from '@tam/server/platform/settings';
import { sql } from 'kysely';
import { z } from 'zod';
import { devDatabase } from './database';
import { settableClock, type SettableClock } from './settable-clock';

export interface DevServer extends Server {
  clock: SettableClock;
}

const terminalMailer: Mailer = {
  send: ({ to, subject, text }) => Promise.resolve(console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`)),
};

const clockSetting = z.object({ now: input.instant.nullable() });

/**
 * The real server with a clock that can be set, mail in the terminal, and no push. With `rewinds`, setting the
 * clock back also undoes what was judged since, which would be slow on a database of many companies.
 */
export async function createDevServer({ rewinds = false } = {}): Promise<DevServer> {
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    // Only production insists on a long one.
    SESSION_SECRET: (process.env.SESSION_SECRET || 'a secret that serves for development only').padEnd(32),
    DATABASE_URL: await devDatabase(),
  });
  const clock = settableClock();
  const mail = smtpMailer(settings) ?? terminalMailer;
  const server = await createServer({
    settings,
    clock,
    mail,
    photos: diskPhotos(settings.DATA_DIR),
    push: null,
  });

  // The bundler serves the dev app from a port of its own.
  await server.http.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: '*',
    exposedHeaders: '*',
    maxAge: 600,
  });
  server.http.post<{ Body: z.infer<typeof clockSetting> }>(
    '/dev/clock',
    { schema: { body: clockSetting, hide: true } },
    async ({ body }) => {
      const before = clock.now();
      clock.stoppedAt = body.now;
      // Reminders are planned ahead from the old time, which a real clock never goes back on.
      const settleAt = rewinds ? sql`'epoch'` : sql`"settleAt"`;
      if (clock.now() < before)
        await sql`update members set "remindAt" = 'epoch', "settleAt" = ${settleAt}`.execute(
          server.runtime.db,
        );
      await server.tick();
      // Any answer carries the new time, so a hint is enough to make open apps follow.
      const companies = await server.runtime.db.selectFrom('companies').select('id as companyId').execute();
      const message = { topic: 'schedule', id: null } as const;
      server.runtime.publish(
        companies.map(({ companyId }) => ({ companyId, audience: 'everyone', message })),
      );
      return { now: clock.now() };
    },
  );
  return { ...server, clock };
}
