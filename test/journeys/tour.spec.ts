import { expect, seen, test } from './fixtures';
import { demoTour, doubleText, findOverflows, SCREENS, seriousViolations, settled, visit } from './tour';

const LOOKS = {
  'a small phone in the light': { viewport: { width: 360, height: 640 }, colorScheme: 'light' },
  'a desk in the dark': { viewport: { width: 1280, height: 800 }, colorScheme: 'dark' },
} as const;

for (const [name, look] of Object.entries(LOOKS)) {
  test(`every screen opens by its address on ${name}, passes axe-core and fits 200% text`, async ({
    server,
    open,
  }) => {
    test.setTimeout(300_000);
    const { people, addressOf } = await demoTour(server);
    for (const role of Object.keys(people)) {
      const page = await open(people[role], '/', look);
      await settled(page);
      for (const { path } of SCREENS.filter((screen) => screen.role === role)) {
        await visit(page, addressOf(path));
        await expect.soft(page).toHaveURL(`/app${addressOf(path)}`);
        expect.soft(await seen(page, /Not allowed|can't be shown|could not open/).count(), path).toBe(0);
        expect.soft(await seriousViolations(page), path).toEqual([]);

        const restoreText = await doubleText(page);
        expect.soft(await findOverflows(page), `${path} at 200% text`).toEqual([]);
        await restoreText();
      }
      await page.close();
    }
  });
}
