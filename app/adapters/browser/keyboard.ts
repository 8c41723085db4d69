import type { Device } from '../../src/ports/device';

/** React Native for Web presses these on Enter only, while people press them with the space bar. */
const TOGGLES = 'div:is([role=checkbox], [role=radio], [role=switch], [role=tab])';

const LIST_ROW = '[style*="position: absolute"][style*="flex-direction: column"]';

/** FlashList reuses its rows as it scrolls, which leaves them out of order for the Tab key. */
function sortRowsAround(focused: HTMLElement): void {
  const row = focused.closest<HTMLElement>(LIST_ROW);
  if (!row?.parentElement) return;
  const rows = [...row.parentElement.querySelectorAll<HTMLElement>(`:scope > ${LIST_ROW}`)];
  const sorted = [...rows].sort((a, b) => a.offsetTop - b.offsetTop);
  if (sorted.every((each, index) => each === rows[index])) return;
  // Moving the row itself would cost it the focus.
  row.before(...sorted.slice(0, sorted.indexOf(row)));
  row.after(...sorted.slice(sorted.indexOf(row) + 1));
}

export function onKeyDown(event: KeyboardEvent): void {
  const { key, target, repeat } = event;
  if (!(target instanceof HTMLElement)) return;
  if (key === 'Tab') sortRowsAround(target);
  if (key === ' ' && target.matches(TOGGLES)) {
    event.preventDefault();
    if (!repeat) target.click();
  }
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
