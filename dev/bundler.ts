import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { SetupError } from '@tam/server/platform/settings';

const APP_PORT = process.env.APP_PORT || '8081';
export const APP_ORIGIN = `http://localhost:${APP_PORT}`;

/** Whatever else answered on this port would be taken for the app. */
export async function assertAppPortFree(): Promise<void> {
  const probe = createServer();
  try {
    await once(probe.listen(Number(APP_PORT)), 'listening');
  } catch (error) {
    throw new SetupError(
      `Cannot listen on port ${APP_PORT} (${(error as Error).message}). Set another APP_PORT.`,
    );
  }
  await once(probe.close(), 'close');
}

/** Starts Metro for as long as this process lives, and waits until it serves the app. */
export async function startBundler(serverUrl: string): Promise<void> {
  // Metro listens on every interface by default. Like the server, it stays on loopback unless HOST is set.
  const hostFlag = process.env.HOST ? '--lan' : '--localhost';
  const bundler = spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', '--port', APP_PORT, hostFlag],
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
  bundler.on('exit', (code, signal) => {
    // Ctrl-C reaches the bundler too, and the server is then stopping by itself.
    if (code === 0 || signal === 'SIGINT') return;
    console.error("The app's bundler stopped.");
    process.exit(1);
  });

  while (!(await fetch(`${APP_ORIGIN}/app/`).catch(() => undefined))?.ok) await setTimeout(250);
}
