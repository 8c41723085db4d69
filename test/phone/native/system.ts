import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

type Need = 'camera' | 'location' | 'notifications';

/** What the phone's system knows. A test sets `refuses`, and changes `granted` as a user would in Settings. */
export const system = {
  granted: {} as Partial<Record<Need, boolean>>,
  refuses: undefined as Need | undefined,
  prompts: [] as Need[],
  keychain: new Map<string, string>(),
};

/** The system asks the user once, and from then on answers by itself. */
export async function prompt(need: Need) {
  if (system.granted[need] === undefined) system.prompts.push(need);
  return (system.granted[need] ??= system.refuses !== need);
}

export const listen = (event: string, listener) => DeviceEventEmitter.addListener(event, listener);

export const emit = (event: string, detail?: unknown) => act(() => DeviceEventEmitter.emit(event, detail));

export function moveApp(to: 'active' | 'background') {
  AppState.currentState = to;
  emit('change', to);
}

export function resetSystem() {
  Object.assign(system, { granted: {}, refuses: undefined, prompts: [], keychain: new Map() });
  Object.assign(AppState, { currentState: 'active', addEventListener: listen });
  Object.assign(Linking, { addEventListener: listen });
}
