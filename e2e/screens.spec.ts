// Visits every screen and state, audits it, and leaves its picture in test-results/screens/.
import { NEAR_EARBUDS, expect, test } from './support/fixtures';

const LONG_NAME = 'Grandmother’s very best running earbuds🎧';
const SETUPS = [
  { name: 'small-light', colorScheme: 'light', viewport: { width: 360, height: 640 } },
  { name: 'small-dark', colorScheme: 'dark', viewport: { width: 360, height: 640 } },
  { name: 'large-dark', colorScheme: 'dark', viewport: { width: 430, height: 932 } },
  {
    name: 'large-light-big-text',
    colorScheme: 'light',
    viewport: { width: 430, height: 932 },
    textScale: 1.4,
  },
];

function audit() {
  const phone = document.querySelector('main');
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const controls = [
    ...phone.querySelectorAll(
      'input, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab]',
    ),
  ];
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const small = controls
    .filter(isShown)
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44);
  const cut = [...phone.querySelectorAll('[dir=auto]'), ...controls]
    .filter(isShown)
    .filter((element) => element.getBoundingClientRect().right > phone.getBoundingClientRect().right + 1);
  return window.axe
    .run(phone)
    .then(({ violations }) => [
      ...violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`),
      ...small.map((element) => `under 44 px: ${nameOf(element)}`),
      ...cut.map((element) => `off the screen: ${nameOf(element)}`),
    ]);
}

const scrollsOnRadar = () =>
  [...document.querySelectorAll('main div')].some(
    (element) =>
      element.checkVisibility() &&
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight > element.clientHeight + 1,
  );

for (const { name: setup, textScale = 1, ...options } of SETUPS) {
  test.describe(setup, () => {
    test.use(options);

    async function prepare({ page, app }) {
      await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
      // As on a phone, only the text grows.
      const sizes = { xs: [12, 16], sm: [14, 20], base: [16, 24], lg: [18, 28], xl: [20, 28] };
      const rules = Object.entries(sizes).map(
        ([size, [font, line]]) =>
          `main .text-${size} { font-size: ${font * textScale}px; line-height: ${line * textScale}px }`,
      );
      await page.addStyleTag({ content: rules.join('\n') });
      return async (screen, landmark) => {
        await expect(landmark).toBeVisible();
        await app.scrollIntoViewIfNeeded();
        await page.mouse.move(0, 0);
        await page.screenshot({ path: `test-results/screens/${setup}/${screen}.png` });
        expect.soft(await page.evaluate(audit), screen).toEqual([]);
        if (screen.startsWith('radar'))
          expect.soft(await page.evaluate(scrollsOnRadar), `${screen} scrolls`).toBe(false);
      };
    }

    test('finding screens', async ({ phone }) => {
      const { app, button, text, toggle, panel, page } = phone;
      const look = await prepare(phone);
      await look('welcome', button('Continue'));
      await toggle('Allow scanning', false);
      await toggle('Allow notifications', false);
      await button('Continue').click();
      await look('permissions', button('Ask for permissions'));
      await button('Ask for permissions').click();
      await look('find-blocked', button('Open settings'));
      await toggle('Allow scanning', true);
      await toggle('Screen locked', true);
      await toggle('Screen locked', false);
      await expect(button('Open settings')).toBeHidden();
      await look('find-empty', text('No saved devices yet'));

      await button('Search a new device').click();
      await phone.skip(16);
      await toggle('Unnamed earbuds', true);
      await look('pick', text('New').first());
      await button('Save Pocket Buds').click();
      await app.getByLabel('Nickname').fill(`${LONG_NAME}!`);
      await button('Save').click();
      await look('save-too-long', text(/too long/));
      await app.getByLabel('Nickname').fill(LONG_NAME);
      await button('Save').click();
      await button('Save Trail Watch').click();
      await button('Save').click();
      await button('Edit Trail Watch').waitFor();
      await button('Back').click();
      await look('find', text('Trail Watch'));

      await button(`Search for ${LONG_NAME}`).click();
      await phone.skip(30);
      await look('radar-far', text('Steady'));
      await page.evaluate((to) => demo.simulation.world.walkTo(to), NEAR_EARBUDS);
      await text('Near').waitFor();
      await look('radar-warmer', text('Warmer'));
      await phone.skip(10);
      await page.evaluate(() => demo.simulation.world.walkTo({ x: 7.5, y: 4 }));
      await look('radar-colder', text('Colder'));
      await toggle('Bluetooth', false);
      await look('radar-outage', text('Bluetooth is off'));
      await toggle('Bluetooth', true);
      await phone.skip(35);
      await panel.getByRole('button', { name: /address/ }).click();
      await look('radar-by-name', text(/Matched by name/));
      await toggle('Pocket Buds (hidden)', false);
      await phone.skip(12);
      await look('radar-lost', text('Signal lost'));
      await page.evaluate(() => {
        const { earbuds, neighboursBuds } = demo.simulation.household;
        demo.simulation.world.rotateAddress(earbuds);
        earbuds.on = neighboursBuds.on = true;
      });
      await look('radar-which', text('Which one is yours?'));
      await page.evaluate(() => {
        const { earbuds, neighboursBuds } = demo.simulation.household;
        earbuds.on = neighboursBuds.on = false;
      });
      await phone.skip(12);
      await button('Open the Checklist').click();
      await look('checklist', text('Check this first'));
      await button('Notify me when it shows up').click();
      await look('watch-caveat', button('Start the watch'));
      await toggle('Allow notifications', true);
      await button('Start the watch').click();
      await expect(text('Notifications are off')).toBeHidden();
      await look('watch', button('Cancel the watch'));
      for (let depth = 0; depth < 3; depth += 1) await button('Back').click();
      await button('Search for Trail Watch').click();
      await button('Back').click();
      await look('find-with-jobs', button(/Watching/));
      await button(/^Trail Watch/).click();
      await button('Found it!').click();
      await look('found', text('Found!'));
    });

    test('toolkit screens', async ({ phone }) => {
      const { app, button, text, tab, toggle } = phone;
      const look = await prepare(phone);
      await phone.onboard();
      await phone.turnOnProMode();
      await look('settings', text('Beep volume'));
      await button('Delete all data').click();
      await look('delete-all', button('Delete everything'));
      await button('Cancel').click();
      await tab('Scanner');
      await phone.skip(50);
      await look('scanner', text('Dev Board'));
      await button('Filters').click();
      await look('scanner-filters', button('Reset'));
      await button('Done').click();
      await phone.openDetails('Dev Board');
      await look('details', text('Signal, last 60 s'));
      await button('Connect (GATT)').click();
      await look('gatt', text('1.4.2'));
      const counter = await phone.characteristic(3);
      await counter.getByRole('switch', { name: 'Notify' }).click();
      await look('gatt-characteristic', counter.getByText(/ 00 00 00$/));
      await app.getByRole('radio', { name: 'Log' }).click();
      await phone.skip(15);
      await toggle('Dev board', false);
      await look('gatt-log', text('Disconnected'));
      await button('Back').click();
      await button('Back').click();

      await tab('Heart');
      await look('heart-straps', button(/Chest Strap/));
      await button(/Chest Strap/).click();
      await text(/^RR /).waitFor();
      await button('Start').click();
      await phone.skip(100);
      await look('heart-running', button('Stop'));
      await button('Stop').click();
      await look('heart-unsaved', button('Save session'));
      await button('Save session').click();
      await button(/average/).click();
      await look('heart-session', button('Delete session'));
      await button('Back').click();

      await tab('Trackers');
      await button('Scan 60 s').click();
      await phone.skip(20);
      await look('trackers-scanning', app.getByRole('group', { name: /^AirTag/ }));
      await button('Stop').click();
      await toggle('A stranger’s AirTag', false);
      await toggle('Tile on the keys', false);
      await button('Scan 60 s').click();
      await phone.skip(95);
      await look('trackers-empty', text('Nothing tracker-like found'));
      await expect(text('Still near')).toHaveCount(0);
    });
  });
}
