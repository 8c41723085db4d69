import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runEntry } from '@tam/server/platform/entry';
import { serve } from '@tam/server/serve';
import { createDevServer } from './create-dev-server';

const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));

runEntry(async () => {
  const server = await createDevServer({
    webRoot: existsSync(WEB_BUILD_DIRECTORY) ? WEB_BUILD_DIRECTORY : undefined,
  });
  console.log(`The dev server is at ${await serve(server)}`);
});
