import { cp, readdir, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

const commands = (await readdir('src/commands')).filter((file) => !file.endsWith('.test.ts'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', ...commands.map((file) => `src/commands/${file}`)],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // In Node 20, `{ ...row, more }` gives each object a shape of its own, which slows all the code that reads it.
  supported: { 'object-rest-spread': false },
  // Core is TypeScript source, so it is the one dependency that goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@tam/core'),
});
await cp('src/platform/database/migrations', 'dist/migrations', { recursive: true });
