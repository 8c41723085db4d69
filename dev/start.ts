import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { runEntry } from '@tam/server/platform/entry';
import { SetupError } from '@tam/server/platform/settings';
import { serve } from '@tam/server/serve';
import { DEMO_PASSWORD, DEMO_SIGN_INS, seedDemo } from './demo/seed';
import { createDevServer } from './server/create-dev-server';

const APP_PORT = process.env.APP_PORT ?? '8081';
const APP_URL = `http://localhost:${APP_PORT}/app/`;

runEntry(async () => {
  const server = await createDevServer({ rewinds: true });
  await seedDemo(server);
  const serverUrl = await serve(server);

  const bundler = spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', '--port', APP_PORT],
    {
      cwd: import.meta.dirname,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_PORT: new URL(serverUrl).port,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  process.on('exit', () => bundler.kill());

  while (!(await fetch(APP_URL).catch(() => undefined))?.ok) {
    if (bundler.exitCode !== null)
      throw new SetupError(`The app's bundler stopped. If port ${APP_PORT} is taken, set APP_PORT.`);
    await setTimeout(250);
  }

  const signIns = Object.entries(DEMO_SIGN_INS).map(([role, email]) => `  ${role.padEnd(10)}${email}`);
  console.log(`\nOpen ${APP_URL} (the first load takes a moment). The API is at ${serverUrl}.`);
  console.log(`Sign in with the password "${DEMO_PASSWORD}" as:\n${signIns.join('\n')}\n`);
});
