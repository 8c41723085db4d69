import cors from '@fastify/cors';
import * as input from '@tam/core/contract/input';
import { createServer, type Server } from '@tam/server/create-server';
import { smtpMailer, type Mailer } from '@tam/server/platform/mail';
import { diskPhotos } from '@tam/server/platform/photos';
import { readSettings } from '@tam/server/platform/settings';
import { z } from 'zod';
import { devDatabase } from './database';
import { moveClock } from './move-clock';
import { settableClock, type SettableClock } from './settable-clock';

export interface DevServer extends Server {
  clock: SettableClock;
}

interface DevOptions {
  /** If true, setting the clock back deletes the days that were settled after the new time. */
  rewinds?: boolean;
  /** The directory of the browser build. If set, the server serves it under `/app/`. */
  webRoot?: string;
}

const terminalMailer: Mailer = {
  send: ({ to, subject, text }) => Promise.resolve(console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`)),
};

const clockSetting = z.object({ now: input.instant.nullable() });

/** The real server with a clock that can be set, mail in the terminal, and no push. */
export async function createDevServer({ rewinds = false, webRoot }: DevOptions): Promise<DevServer> {
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    SESSION_SECRET: process.env.SESSION_SECRET || 'a secret that serves for development only',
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
    webRoot,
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
      await moveClock(server, clock, { now: body.now, rewinds });
      return { now: clock.now() };
    },
  );
  return { ...server, clock };
}
