import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { phoneServices } from '../../app/adapters/phone/services';
import { launch, launchAs, server } from './launch';
import { findNativeViolations, getOwnText, getVisibleViews } from './native-views';
import { emit } from './native/system';

const ERROR_TEXT_PATTERN =
  /Not allowed|can't be shown|could not open|needs the network|Nothing is at this address/;

function launchSignedOut() {
  const services = phoneServices();
  services.server.set(server.url);
  launch(services);
}

const requests = jest.spyOn(globalThis, 'fetch');

/** Resolves to the visible views once the screen has a heading and no loading indicator. */
const waitForScreen = () =>
  waitFor(async () => {
    await Promise.allSettled(requests.mock.results.map(({ value }) => value));
    const views = getVisibleViews();
    expect(views.some(({ props }) => props['aria-label'] === 'Loading')).toBe(false);
    expect(views.some(({ props }) => props.role === 'heading')).toBe(true);
    return views;
  });

test.each(Object.keys(server.people))('every screen for %s opens by its link', async (role) => {
  await (role === 'nobody' ? launchSignedOut() : launchAs(server.people[role]));
  await waitForScreen();

  for (const { path, address } of server.screens.filter((each) => each.role === role)) {
    emit('url', { url: `tam://app${address}` });
    const views = await waitForScreen();
    const errors = [
      ...views.map(getOwnText).filter((text) => ERROR_TEXT_PATTERN.test(text)),
      ...findNativeViolations(views),
    ];
    expect({ path, errors }).toEqual({ path, errors: [] });

    const tab = views.find(({ props }) => props.role === 'tab' && props.accessibilityState.selected);
    if (tab) expect(tab.props.accessibilityLabel.toLowerCase()).toContain(path);
    else if (path !== 'sign-in') fireEvent.press(screen.getByLabelText('Back'));
  }
});

test('findNativeViolations reports a browser-only style value', () => {
  render(<View style={{ height: '100vh' }} />);
  expect(findNativeViolations()).toEqual(['View has the browser-only style height: 100vh']);
});

test('findNativeViolations reports a string outside a Text', () => {
  render(<View>{0}</View>);
  expect(findNativeViolations()).toEqual(['"0" is rendered outside a Text']);
});
