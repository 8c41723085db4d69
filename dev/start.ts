import { runEntry } from '@tam/server/platform/entry';
import { serve } from '@tam/server/serve';
import { APP_ORIGIN, assertAppPortFree, startBundler } from './bundler';
import { DEMO_PASSWORD, DEMO_SIGN_INS, seedDemo } from './demo/seed';
import { createDevServer } from './server/create-dev-server';

runEntry(async () => {
  await assertAppPortFree();
  const server = await createDevServer({ rewinds: true });
  // Invite links carry the server's address, which is where the app is in production.
  for (const path of ['/', '/app', '/app/*']) {
    server.http.get(path, { schema: { hide: true } }, ({ url }, reply) =>
      reply.redirect(APP_ORIGIN + (path === '/app/*' ? url : '/app/')),
    );
  }
  console.log('Getting the demo company and the app ready…');
  await seedDemo(server);
  const serverUrl = await serve(server);
  await startBundler(serverUrl);

  const signIns = Object.entries(DEMO_SIGN_INS).map(([role, email]) => `  ${role.padEnd(10)}${email}`);
  console.log(`\nOpen ${APP_ORIGIN}/app/ (the first load takes a moment). The API is at ${serverUrl}.`);
  console.log(`Sign in with the password "${DEMO_PASSWORD}" as:\n${signIns.join('\n')}\n`);
});
