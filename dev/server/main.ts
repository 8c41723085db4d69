import { runEntry } from '@tam/server/platform/entry';
import { serve } from '@tam/server/serve';
import { createDevServer } from './create-dev-server';

runEntry(async () => console.log(`The dev server is at ${await serve(await createDevServer())}`));
