import { fork } from 'node:child_process';
import process from 'node:process';

/** One real server with the demo company serves both platforms. It stops when Jest does. */
export default async function startServer() {
  const server = fork('test/phone/demo-server.ts', { execArgv: ['--import', 'tsx'] });
  process.env.TEST_SERVER = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The test server did not start.')));
  });
  server.unref();
  server.channel.unref();
  // Expo's own fetch needs native code. With this it leaves Node's in place.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
}
