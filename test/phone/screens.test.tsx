import { screen, waitFor } from '@testing-library/react-native';
import { phoneServices } from '../../app/adapters/phone/services';
import { launch, launchAs, server, tap } from './launch';
import { nativeFaults } from './native-faults';
import { emit } from './native/system';

function launchSignedOut() {
  const services = phoneServices();
  services.server.set(server.url);
  launch(services);
}

const requests = jest.spyOn(globalThis, 'fetch');

const settled = () =>
  waitFor(async () => {
    await Promise.allSettled(requests.mock.results.map(({ value }) => value));
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
  });

test.each(Object.keys(server.people))('every screen for %s opens by its link', async (role) => {
  await (role === 'nobody' ? launchSignedOut() : launchAs(server.people[role]));
  await settled();

  for (const { path, address } of server.screens.filter((each) => each.role === role)) {
    emit('url', { url: `tam://app${address}` });
    await settled();
    const failures = screen.queryAllByText(/Not allowed|can't be shown|could not open|needs the network/);
    const faults = [...failures.map((text) => text.props.children), ...nativeFaults()];
    expect({ path, faults }).toEqual({ path, faults: [] });

    const tab = screen.queryByRole('tab', { selected: true });
    if (tab) expect(tab).toHaveAccessibleName(new RegExp(`^${path}$`, 'i'));
    else if (path !== 'sign-in') await tap('Back');
  }
});
