import { cp, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

/**
 * Rewrites object spreads as `Object.assign`. In Node 20, `{ ...row, field }` gives each object its own hidden class,
 * which slows all code that reads it. esbuild's own rewrite copies property descriptors, which is slower than this.
 */
async function lowerObjectSpreads(code: string): Promise<string> {
  const result = await transformAsync(code, {
    configFile: false,
    compact: false,
    assumptions: { setSpreadProperties: true },
    plugins: [['@babel/plugin-transform-object-rest-spread', { useBuiltIns: true }]],
  });
  if (!result?.code) throw new Error('Babel returned no code for the server bundle.');
  return result.code;
}

const commands = (await readdir('src/commands')).filter((file) => !file.endsWith('.test.ts'));

const { outputFiles } = await build({
  entryPoints: ['src/main.ts', ...commands.map((file) => `src/commands/${file}`)],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  write: false,
  // Core is TypeScript source, so it is the one dependency that goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@tam/core'),
});

await rm('dist', { recursive: true, force: true });
await mkdir('dist');
for (const { path, text } of outputFiles) await writeFile(path, await lowerObjectSpreads(text));
await cp('src/platform/database/migrations', 'dist/migrations', { recursive: true });
