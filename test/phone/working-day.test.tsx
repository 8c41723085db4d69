import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { getLastNotificationResponse } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Linking, Modal, Platform } from 'react-native';
import { createOffice, newPhoto, PASSWORD } from '../api/company';
import { fill, launch, launchAs, server, tap } from './launch';
import { findNativeViolations } from './native-views';
import { camera } from './native/camera';
import { emit, moveApp, system } from './native/system';

let office, anna;
beforeAll(async () => void (office = await createOffice(server)));
beforeEach(async () => void (anna = await office.join('Anna Miller', { managerId: office.manager.id })));

const assign = (title: string) => office.manager.post('/tasks', { title, assigneeId: anna.id });
const checkIns = async () => (await anna.get('/check-ins')).items;
const onToday = () => screen.findByRole('tab', { name: 'Today', selected: true });

test('a member signs in, adds and ticks a task, and still has Today after a restart with no network', async () => {
  const phone = launch();
  await fill('Server address or invite link', server.url);
  await tap('Continue');
  await fill('E-mail address', anna.email);
  await fill('Password', PASSWORD);
  expect(system.prompts).toEqual([]);
  await tap('Sign in');
  await onToday();
  expect(system.keychain.get('token')).toBe(phone.auth.getToken());

  await assign('Call supplier');
  await tap('Call supplier', 'checkbox');
  await tap('Add task');
  await fill('Title', 'Order flour');
  expect(findNativeViolations()).toEqual([]);
  await tap('Add');
  moveApp('background');
  await waitFor(async () =>
    expect((await anna.get('/today')).tasks.map(({ title, status }) => `${title}: ${status}`).sort()).toEqual(
      ['Call supplier: done', 'Order flour: accepted'],
    ),
  );
  expect(system.prompts).toEqual(['notifications']);

  screen.unmount();
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  try {
    moveApp('active');
    launch(phone);
    await screen.findByRole('checkbox', { name: 'Call supplier', checked: true });
    await screen.findByRole('checkbox', { name: 'Order flour', checked: false });
  } finally {
    network.mockRestore();
  }
});

test('Acceptance 7: clocking in asks for both permissions, sends a live photo and releases the camera', async () => {
  camera.photo = await newPhoto();
  await launchAs(anna);
  await tap('Clock in');
  await screen.findByText(/Mill Street · 40 m away/);
  await tap('Take photo and clock in');
  await screen.findByText('Sent');

  expect(system.prompts.sort()).toEqual(['camera', 'location', 'notifications']);
  expect(await checkIns()).toMatchObject([{ type: 'in', status: 'accepted', client: 'phone' }]);
  expect(camera.running).toBe(false);
  expect(findNativeViolations()).toEqual([]);
});

test.each([
  ['camera', /needs a live photo/],
  ['location', /needs your position/],
] as const)(
  'Acceptance 11: a refused %s is explained, until it is allowed in Settings',
  async (need, why) => {
    system.refuses = need;
    await launchAs(anna);
    await tap('Clock in');
    await screen.findByText(why);
    expect(screen.queryByRole('button', { name: /Take photo/ })).not.toBeOnTheScreen();
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    moveApp('background');
    system.granted[need] = true;
    moveApp('active');
    await screen.findByRole('button', { name: 'Take photo and clock in', disabled: false });
    expect(await checkIns()).toEqual([]);
  },
);

test('an alert that starts the app opens its task, with Today behind it', async () => {
  const data = { key: 'assigned', link: `/tasks/${(await assign('Call supplier')).id}` };
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content: { data } } } });
  await launchAs(anna);
  await screen.findByText(/Max Manager assigned/);
  await tap('Back');
  await onToday();
});

test('signing out clears the reminders', async () => {
  const { push } = await launchAs(anna, 'tam://app/me');
  const clear = jest.spyOn(push, 'clear');
  await tap('Sign out');
  expect(clear).toHaveBeenCalled();
});

test('reminders survive an unmount of the root, as when Android destroys the activity', async () => {
  const { push } = await launchAs(anna);
  const clear = jest.spyOn(push, 'clear');
  await waitFor(() => expect(system.prompts).toContain('notifications'));
  screen.unmount();
  expect(clear).not.toHaveBeenCalled();
});

test('an exported report goes to the share sheet', async () => {
  await launchAs(office.manager, 'tam://app/reports');
  await tap('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [[uri]] = shareAsync.mock.calls;
  expect(uri).toMatch(/\/attendance-2027-02\.csv$/);
  expect(await new File(uri).text()).toContain('Anna Baker');
});

test('discarding a typed sheet closes two layers at once, which on iOS must not be Modals', async () => {
  await launchAs(anna);
  await tap('Add task');
  await fill('Title', 'Order flour');
  await tap('Close');
  await screen.findByText('Discard your changes?');
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(Platform.OS === 'ios' ? 0 : 2);
  await tap('Discard');
  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back closes a sheet, asks before it drops typed text, and leaves the app only from Today', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launchAs(anna);
    await tap('Work', 'tab');
    await tap('Add task');
    // Android hands Back to an open Modal rather than to BackHandler.
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();

    await tap('Add task');
    await tap('More options');
    await fill('Description', 'Rye, two sacks');
    emit('hardwareBackPress');
    await tap('Discard');
    await screen.findByRole('tab', { name: 'Work', selected: true });

    emit('hardwareBackPress');
    await onToday();
    expect(exitApp).not.toHaveBeenCalled();
    emit('hardwareBackPress');
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
