import type { Locator, Page } from '@playwright/test';

import type { Point } from '@/lib/simulator/flat';
import type { Demo } from '@/lib/simulator/demo';

declare global {
  /** In the demo's page. */
  const demo: Demo;
}

/** Uses the demo as a person would, for the browser tests and the benchmarks. */
export interface Driver {
  page: Page;
  app: Locator;
  panel: Locator;
  /** These three look inside the phone, at what is on screen. A string must match whole. */
  button(name: string | RegExp): Locator;
  text(text: string | RegExp): Locator;
  tab(name: string): Promise<void>;
  toggle(label: string, on: boolean): Promise<void>;
  onboard(): Promise<void>;
  save(name: string, nickname: string): Promise<void>;
  searchFor(name: string): Promise<void>;
  turnOnProMode(): Promise<void>;
  standAt(point: Point): Promise<void>;
  skip(seconds: number): Promise<void>;
}

export function drive(page: Page): Driver {
  const app = page.locator('main').first();
  const panel = page.locator('aside[aria-label=Simulator]');
  const button = (name: string | RegExp): Locator => app.getByRole('button', { name, exact: true });
  const tab = (name: string): Promise<void> => app.getByRole('tab', { name }).click();
  return {
    page,
    app,
    panel,
    button,
    tab,
    text: (text) => app.getByText(text, { exact: true }).filter({ visible: true }),
    toggle: (label, on) => panel.getByLabel(label, { exact: true }).setChecked(on),
    async onboard() {
      await button('Continue').click();
      await button('Ask for permissions').click();
      await button('Search a new device').waitFor();
    },
    async save(name, nickname) {
      await button('Search a new device').click();
      await button(`Save ${name}`).click();
      await app.getByLabel('Nickname').fill(nickname);
      await button('Save').click();
      await app.getByRole('dialog').waitFor({ state: 'detached' });
      await button('Back').click();
    },
    async searchFor(name) {
      await button('Search a new device').click();
      await button(new RegExp(`ago ${name}`)).click();
      await button('Found it!').waitFor();
    },
    async turnOnProMode() {
      await tab('Settings');
      await app.getByRole('switch', { name: 'Pro mode' }).click();
    },
    standAt: (point) => page.evaluate((to) => demo.simulation.world.standAt(to), point),
    async skip(seconds) {
      await page.evaluate((ms) => demo.skip(ms), seconds * 1000);
      await page.waitForFunction(() => !demo.isSkipping(), undefined, { timeout: 90_000 });
    },
  };
}
