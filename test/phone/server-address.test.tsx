import { SERVER_TIME_HEADER } from '@tam/core/contract/action-time';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { phoneServices } from '../../app/adapters/phone/services';
import { createApp } from '../../app/src/shell/create-app';

const SERVER = 'https://work.example.com';

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    if (url !== `${SERVER}/auth/server`) throw new TypeError('Network request failed');
    const headers = new Map([[SERVER_TIME_HEADER, new Date().toISOString()]]);
    return { ok: true, status: 200, headers, json: async () => ({ allowsNewCompanies: false }) };
  });
});

function launch(services = phoneServices(), link: string | null = null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  const App = createApp(services);
  render(<App />);
  return services;
}

async function enterAddress(address: string) {
  fireEvent.changeText(await screen.findByLabelText('Server address or invite link'), address);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('the phone asks for the server once, and keeps only an address that answers', async () => {
  const services = launch();
  await enterAddress('wrok.example.com');
  await screen.findByText(/Can't reach a server at https:\/\/wrok/);
  expect(services.server.get()).toBeNull();

  await enterAddress('Work.example.com/');
  await screen.findByLabelText('Password');
  screen.unmount();

  launch(services);
  await screen.findByLabelText('Password');
  fireEvent.press(screen.getByText('Change server'));
  expect(await screen.findByDisplayValue(SERVER)).toBeOnTheScreen();
});

test('a pasted invite link gives both the server and the code', async () => {
  const { server } = launch();
  await enterAddress(`Join the bakery: ${SERVER}/app/register?code=ACDEFGHJ`);
  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ACDEFGHJ');
  expect(server.get()).toBe(SERVER);
});

test('a link that opens the app sets the server only once the user agrees', async () => {
  const { server } = launch(
    undefined,
    `tam://app/register?code=ACDEFGHJ&server=${encodeURIComponent(SERVER)}`,
  );
  await screen.findByDisplayValue(SERVER);
  expect(server.get()).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ACDEFGHJ');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
});
