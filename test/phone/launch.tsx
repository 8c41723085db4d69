import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import NodeWebSocket from 'ws';
import { phoneServices } from '../../app/adapters/phone/services';
import { createApp } from '../../app/src/shell/create-app';
import { localAuth } from './local-auth';

/** The real server on loopback: its `url`, and the `people` and `screens` of its demo company. */
export const server = JSON.parse(process.env.TEST_SERVER);

/** A phone's socket reports an error by closing, where Node's would throw. */
globalThis.WebSocket = class extends NodeWebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
  }
};

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

// The app's timers outlive an unmount, so they are unref'd to let Jest exit.
const startTimer = setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();

beforeEach(() => {
  // Answers and hints arrive when the server sends them, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]));

/** Starts the app as its phone entry does. The same `services` again are the same phone, restarted. */
export function launch(services = phoneServices(), link: string | null = null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  const App = createApp(services);
  render(<App />);
  return services;
}

/** Starts the app with this member signed in through the local AuthService. */
export async function launchAs(member: { id: string; token: string }, link?: string) {
  const services = { ...phoneServices(), auth: localAuth(member) };
  services.server.set(server.url);
  const memberId = await services.auth.register({ name: 'Me', email: 'me@example.com', password: 'local' });
  services.storage.values.set('member', memberId);
  return launch(services, link);
}

export async function tap(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
