import type { Device } from '../../src/ports/device';

const TOGGLES = 'div:is([role=checkbox], [role=radio], [role=switch], [role=tab])';

/** React Native for Web presses these on Enter only, while people press them with the space bar. */
export function pressOnSpace(event: KeyboardEvent): void {
  const { key, target, repeat } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(TOGGLES)) return;
  event.preventDefault();
  if (!repeat) target.click();
}

const lastFocusedIn = new WeakMap<HTMLElement, EventTarget | null>();

function focusIn(screen: HTMLElement): void {
  const last = lastFocusedIn.get(screen);
  screen.tabIndex = -1;
  screen.style.outline = 'none';
  (last instanceof HTMLElement && last.isConnected ? last : screen).focus({ preventScroll: true });
}

export const holdFocus: Device['holdFocus'] = (screen) => {
  if (!(screen instanceof HTMLElement)) return undefined;
  const focused = document.activeElement;
  if (!screen.contains(focused) && !focused?.closest('[aria-modal]')) focusIn(screen);

  const remember = ({ target }: FocusEvent): void => void lastFocusedIn.set(screen, target);
  screen.addEventListener('focusin', remember);
  // A dialog that opened with the focus in one of its fields drops it when it closes.
  const dialogs = new MutationObserver(() => document.activeElement === document.body && focusIn(screen));
  dialogs.observe(document.body, { childList: true });
  return () => {
    screen.removeEventListener('focusin', remember);
    dialogs.disconnect();
  };
};
