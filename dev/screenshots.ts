import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { startServer } from '../test/api/server';
import { chromiumOptions } from './chromium';
import { DEMO_PASSWORD, DEMO_SIGN_INS, seedDemo } from './demo/seed';

// Takes the README's pictures from the built app and a new demo company.

const FOLDER = 'docs/screenshots';
const PHONE = { viewport: { width: 360, height: 720 }, deviceScaleFactor: 2 };
const SHOTS = [
  { path: 'today', role: 'employee', device: PHONE },
  { path: 'history', role: 'employee', device: { ...PHONE, colorScheme: 'dark' } },
  { path: 'team', role: 'manager', device: PHONE },
  { path: 'approvals', role: 'manager', device: PHONE },
  { path: 'reports', role: 'admin', device: { viewport: { width: 1280, height: 800 } } },
  { path: 'roster', role: 'admin', device: { viewport: { width: 1280, height: 800 } } },
] as const;

const server = await startServer({ parts: { webRoot: resolve('app/dist') } });
const browser = await chromium.launch(chromiumOptions());
try {
  server.setClock('2027-02-18 10:20');
  await seedDemo(server, 'Europe/Berlin');
  await mkdir(FOLDER, { recursive: true });
  for (const { path, role, device } of SHOTS) {
    const page = await browser.newPage({ ...device, baseURL: server.url, serviceWorkers: 'block' });
    await page.goto('/app/');
    await page.getByRole('textbox').first().fill(DEMO_SIGN_INS[role]);
    await page.getByRole('textbox').last().fill(DEMO_PASSWORD);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByRole('tablist').waitFor();
    await page.goto(`/app/${path}`, { waitUntil: 'networkidle' });
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(`${FOLDER}/${path}.png`);
    await page.close();
  }
} finally {
  await browser.close();
  await server.stop();
}
