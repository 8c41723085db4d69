import type { Locator } from '@playwright/test';
import { createOffice } from '../api/company';
import { button, expect, field, seen, tab, test } from './fixtures';

const MOST_STOPS = 60;

/** Reaches a control with the Tab key alone, and presses a key on it. */
async function tabTo(control: Locator, key = 'Enter') {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  for (let stops = 0; stops < MOST_STOPS; stops++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

/** Types into a field that must already have the focus. */
async function typeInto(input: Locator, text: string) {
  await expect(input).toBeFocused();
  await input.page().keyboard.type(text);
}

test("a manager does a day's main jobs by keyboard alone", async ({ server, open }) => {
  const { manager, employee } = await createOffice(server);
  await manager.post('/tasks', { title: 'Count the tills' });
  for (const date of ['2027-02-08', '2027-02-15']) {
    await employee.post('/leave-requests', { type: 'annual', start: date, end: date, reason: 'Rest' });
  }
  await server.goTo('2027-02-01 08:55');
  const page = await open(manager, '/today', { viewport: { width: 1280, height: 800 } });
  const dialog = page.getByRole('dialog');

  await test.step('clock in', async () => {
    await tabTo(button(page, 'Clock in'));
    await tabTo(button(page, /^Take photo/));
    await tabTo(button(page, 'Done'));
  });

  await test.step('plan', async () => {
    await tabTo(button(page, /^Plan:/));
    await tabTo(button(page, 'Submit plan · 1 task'));
    await expect(button(page, /^Plan:/), 'the focus returns to where it was').toBeFocused();
  });

  await test.step('assign a task from the board', async () => {
    await tabTo(tab(page, 'Team'), 'Space');
    await tabTo(button(page, /^Anna Baker/));
    await tabTo(button(page, 'Assign a task'));
    await expect(field(dialog, 'Title')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(button(page, 'Assign a task')).toBeFocused();
    await page.keyboard.press('Enter');
    await typeInto(field(dialog, 'Title'), 'Call supplier\n');
    await expect(button(page, /^Call supplier/)).toBeVisible();
  });

  await test.step('clear Approvals', async () => {
    await tabTo(tab(page, 'Approvals'));
    await tabTo(button(page, /^Approve /).first());
    await expect(seen(page, 'Approved')).toBeVisible();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await typeInto(field(dialog, 'Reason'), 'Stocktake that day');
    await tabTo(button(dialog, 'Reject'));
    await expect(seen(page, 'Nothing waits for you')).toBeVisible();
  });

  await test.step('finish a task and report', async () => {
    await tabTo(tab(page, 'Today'));
    await tabTo(page.getByRole('checkbox', { name: 'Count the tills' }), 'Space');
    await tabTo(button(page, /^Report:/));
    await tabTo(button(page, 'Submit report'));
    await expect(button(page, 'Streak: 1 day')).toBeVisible();
  });

  expect((await manager.get('/check-ins')).items).toMatchObject([{ type: 'in', status: 'accepted' }]);
  expect((await employee.get('/today')).tasks).toMatchObject([{ title: 'Call supplier', status: 'pending' }]);
  expect(await employee.get('/leave-balance?year=2027')).toMatchObject({ taken: 1, pending: 0 });
});

test('the Tab key walks a long list in the order that it is shown', async ({ server, open }) => {
  const { manager } = await createOffice(server);
  const names = Array.from({ length: 40 }, (_, index) => `Project ${index + 10}`);
  for (const name of names) await manager.post('/projects', { name });
  const page = await open(manager, '/projects');
  const row = (name: string) => button(page, new RegExp(`^${name}`));

  await row(names[0]).focus();
  for (const name of names.slice(1)) {
    await expect(row(name)).toBeVisible();
    await page.keyboard.press('Tab');
    await expect(row(name)).toBeFocused();
  }
});
