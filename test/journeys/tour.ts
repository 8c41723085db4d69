import { readdirSync, readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { DEMO_PASSWORD, DEMO_SIGN_INS, seedDemo } from '../../dev/demo/seed';
import { callerOf } from '../api/caller';
import type { TestServer } from '../api/server';

const FEATURES = new URL('../../app/src/features/', import.meta.url);
const SIGNED_OUT = ['sign-in', 'register', 'reset-password'];

/** For each word that stands before an id in an address, the list that such an id comes from. */
const LISTS = ['tasks', 'check-ins', 'workplaces', 'shifts', 'projects', 'processes', 'meetings'];

/** Every screen's address and lowest role, read from the features' own lists, so that none is left out. */
export const SCREENS = readdirSync(FEATURES).flatMap((feature) => {
  const [top, ...entries] = readFileSync(new URL(`${feature}/screens.ts`, FEATURES), 'utf8').split("path: '");
  return entries.map((entry) => {
    const path = entry.slice(0, entry.indexOf("'"));
    const role = /role(?::| =) '(\w+)'/.exec(entry + top)?.[1] ?? 'employee';
    return { path, role: SIGNED_OUT.includes(path) ? 'nobody' : role };
  });
});

/** Seeds the demo company on a Thursday morning. Gives its people by role, and each screen's address in it. */
export async function demoTour(server: TestServer, moment = '2027-02-18 10:20') {
  server.setClock(moment);
  await seedDemo(server);
  const people = { nobody: null };
  for (const [role, email] of Object.entries(DEMO_SIGN_INS)) {
    const { token, member } = await server.nobody.post('/auth/login', { email, password: DEMO_PASSWORD });
    people[role] = { ...callerOf(server.url, token), id: member.id, token };
  }
  const ids = { members: people.employee.id, people: people.employee.id, days: '2027-02-17' };
  for (const list of LISTS) ids[list] = (await people.employee.get(`/${list}`)).items[0].id;
  ids['runs'] = (await people.employee.get(`/processes/${ids['processes']}/runs`)).items[0].id;
  const addressOf = (path: string) =>
    `/${path.replace(/([\w-]+)\/:\w+/g, (_, word) => `${word}/${ids[word]}`)}`;
  return { people, addressOf };
}

/** Waits until the screen has its title, and nothing is loading. */
export async function settled(page: Page) {
  await expect(page.getByRole('main').getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Opens an address as the browser's Back and Forward do, which spares loading the app again. */
export async function visit(page: Page, address: string) {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${address}`);
  await settled(page);
}

/** Doubles every font size, as a phone's largest text setting does. Returns a function that restores them. */
export async function doubleText(page: Page) {
  const restoreHandle = await page.evaluateHandle(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')];
    const inlineSizes = elements.map((element) => element.style.fontSize);
    const computedSizes = elements.map((element) => parseFloat(getComputedStyle(element).fontSize));
    elements.forEach((element, index) => (element.style.fontSize = `${computedSizes[index] * 2}px`));
    return () => elements.forEach((element, index) => (element.style.fontSize = inlineSizes[index]));
  });
  return () => restoreHandle.evaluate((restoreSizes) => restoreSizes());
}

/**
 * Describes each visible text or control that crosses a side of the viewport, and each control that is smaller than
 * its content. The content of a horizontal ScrollView may cross the viewport.
 */
export const findOverflows = (page: Page) =>
  page.evaluate(() => {
    const CONTROLS = 'button, [role=tab], [role=checkbox], [role=radio], [role=switch]';
    const TOLERANCE_PX = 1;

    const isInHorizontalScroller = ({ parentElement: parent }: Element) =>
      parent !== null && (getComputedStyle(parent).overflowX === 'auto' || isInHorizontalScroller(parent));

    function crossesViewport(element: Element) {
      const { left, right } = element.getBoundingClientRect();
      return (left < -TOLERANCE_PX || right > innerWidth + TOLERANCE_PX) && !isInHorizontalScroller(element);
    }

    const clipsContent = ({ scrollWidth, clientWidth, scrollHeight, clientHeight }: Element) =>
      scrollWidth > clientWidth + TOLERANCE_PX || scrollHeight > clientHeight + TOLERANCE_PX;

    return [...document.querySelectorAll(`${CONTROLS}, [dir=auto], input, textarea`)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter((element) => crossesViewport(element) || (element.matches(CONTROLS) && clipsContent(element)))
      .map((element) => element.ariaLabel ?? element.textContent);
  });

export async function seriousViolations(page: Page) {
  // Sending axe-core to the page takes longer than running it, so it is sent once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'void 0' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}
