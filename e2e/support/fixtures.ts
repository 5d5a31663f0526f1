import { test as base, expect } from '@playwright/test';

import { chooseScene, drive } from '../../scripts/demo/driver';
import { paceClicks } from './taps';

export const NEAR_EARBUDS = { x: 10, y: 1.8 };

/** A fresh install. Every test also fails on a page error or a request that leaves the demo's server. */
export const test = base.extend({
  async phone({ page, context }, provide) {
    const url = process.env.DEMO_URL;
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    await context.route(
      (address) => !address.href.startsWith(url),
      (route) => {
        faults.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await paceClicks(page);
    await chooseScene(page, 'quiet');
    await page.goto(url);
    const driver = drive(page);
    await provide({
      ...driver,
      open: (path) => page.goto(url + path),
      count: async (kind) => Number(await driver.panel.getByTestId(`${kind}-count`).textContent()),
      bar: async () =>
        Number(await driver.app.getByRole('progressbar', { name: 'Signal' }).getAttribute('aria-valuenow')),
      async useProfile(label) {
        const reloaded = page.waitForEvent('load');
        await driver.panel.getByLabel('Kind of phone').selectOption({ label });
        await reloaded;
      },
      async relaunch() {
        const reloaded = page.waitForEvent('load');
        await driver.panel.getByRole('button', { name: 'Relaunch the app' }).click();
        await reloaded;
      },
      async openDetails(text) {
        await driver.tab('Scanner');
        // Sorted by name, the list keeps still however the signals move.
        await driver.app.getByRole('radio', { name: 'Name' }).click();
        await driver.button(new RegExp(text)).click();
      },
      /** Opens one of the dev board's characteristics, and returns its node. */
      async characteristic(index, nth = 0) {
        const service = driver.button(/Unknown service b0a4d000/);
        if ((await service.getAttribute('aria-expanded')) !== 'true') await service.click();
        const header = driver.button(new RegExp(`b0a4d00${index}-`)).nth(nth);
        await header.click();
        return header.locator('..');
      },
    });
    expect(faults).toEqual([]);
  },
});

export { expect };
