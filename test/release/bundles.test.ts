import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

// None of this needs a mobile SDK: exporting makes JavaScript and bytecode, and prebuild makes project files.

const SLOW = { timeout: 600_000 };
const STAND_IN_WORDS = ['Dev panel', '/dev/clock', '500 m away'];
const HERMES_MAGIC = 'c61fbc03c103191f';
/** Hermes's compiler has no build for Linux on Arm. */
const HAS_HERMES = !(process.platform === 'linux' && process.arch === 'arm64');

async function scratchFolder() {
  await mkdir('.cache', { recursive: true });
  const folder = await mkdtemp(resolve('.cache/bundle-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

const expo = (cwd: string, ...args: string[]) =>
  promisify(execFile)(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Metro caches the map component's absolute path under TMPDIR, so each clone needs its own.
      TMPDIR: resolve('.cache'),
    },
  });

async function scriptsIn(folder: string) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|hbc)$/.test(name));
  expect(names).not.toEqual([]);
  return Promise.all(names.map((name) => readFile(join(folder, name))));
}

async function standInsIn(folder: string) {
  const scripts = await scriptsIn(folder);
  return STAND_IN_WORDS.filter((word) => scripts.some((script) => script.includes(word)));
}

test('both phone bundles export, and no production bundle holds a stand-in', SLOW, async () => {
  const phones = await scratchFolder();
  await expo(
    'app',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    phones,
    ...(HAS_HERMES ? [] : ['--no-bytecode']),
  );
  for (const platform of ['ios', 'android']) {
    const [bundle] = await scriptsIn(join(phones, '_expo/static/js', platform));
    expect(bundle.toString('hex', 0, 8) === HERMES_MAGIC).toBe(HAS_HERMES);
  }
  for (const folder of [phones, 'app/dist', 'server/dist']) expect(await standInsIn(folder)).toEqual([]);
});

test('the dev bundle holds the stand-ins', SLOW, async () => {
  const dev = await scratchFolder();
  await expo('dev', 'export', '-p', 'web', '--no-minify', '--output-dir', dev);
  expect(await standInsIn(dev)).toEqual(STAND_IN_WORDS);
});

test(
  'the phone apps ask for the camera and for position while in use, and for no gallery',
  SLOW,
  async () => {
    const project = await scratchFolder();
    for (const name of ['package.json', 'app.config.ts', 'assets'])
      await cp(join('app', name), join(project, name), { recursive: true });
    await expo(project, 'prebuild', '--no-install');

    const manifest = await readFile(join(project, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
    const asked = [
      ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(.*?)\/>/g),
    ];
    expect(
      asked
        .filter(([, , rest]) => !rest.includes('"remove"'))
        .map(([, name]) => name)
        .sort(),
    ).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']);

    const plist = await readFile(join(project, 'ios/TaskAttendance/Info.plist'), 'utf8');
    expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(plist).not.toContain('<string>location</string>');
  },
);
