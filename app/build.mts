import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

// Builds the browser app into dist/: the bundle, its service worker, and a compressed copy of each text file.

execFileSync(
  process.execPath,
  [createRequire(import.meta.url).resolve('expo/bin/cli'), 'export', '--platform', 'web'],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, WEB_BASE_URL: '/app', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,png,webmanifest}'],
  swDest: 'dist/service-worker.js',
  navigateFallback: 'index.html',
  dontCacheBustURLsMatching: /^_expo\/static\//,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

for (const file of await readdir('dist', { recursive: true })) {
  if (/\.(html|js|css)$/.test(file))
    await writeFile(`dist/${file}.gz`, gzipSync(await readFile(`dist/${file}`), { level: 9 }));
}
