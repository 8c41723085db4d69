import { startServer } from '../api/server';
import { demoTour, SCREENS } from '../journeys/tour';

// Jest's React Native environment cannot hold the server, so it runs here, in a process of its own.

const server = await startServer();
const { people, addressOf } = await demoTour(server);
const screens = SCREENS.map(({ path, role }) => ({ path, role, address: addressOf(path) }));
process.once('disconnect', () => server.stop());
process.send(JSON.stringify({ url: server.url, people, screens }));
