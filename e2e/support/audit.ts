import { expect } from '@playwright/test';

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

const scrolls = () =>
  [...document.querySelectorAll('main div')].some(
    (element) =>
      element.checkVisibility() &&
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight > element.clientHeight + 1,
  );

/** Returns `look`, which audits the screen and leaves its picture in test-results/screens/<setup>/. */
export async function startAudit({ page, app }, { setup, textScale = 1 }) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  // As on a phone, only the text grows.
  const sizes = { xs: [12, 16], sm: [14, 20], base: [16, 24], lg: [18, 28], xl: [20, 28] };
  const rules = Object.entries(sizes).map(
    ([size, [font, line]]) =>
      `main .text-${size} { font-size: ${font * textScale}px; line-height: ${line * textScale}px }`,
  );
  await page.addStyleTag({ content: rules.join('\n') });
  return async function look(screen, landmark, { mustFit = false } = {}) {
    await expect(landmark).toBeVisible();
    await app.scrollIntoViewIfNeeded();
    await page.mouse.move(0, 0);
    await page.screenshot({ path: `test-results/screens/${setup}/${screen}.png` });
    if (mustFit) expect.soft(await page.evaluate(scrolls), `${screen} scrolls`).toBe(false);
    // A live row can change while axe reads it, so only a fault that shows twice counts.
    const faults = await page.evaluate(audit);
    expect.soft(faults.length > 0 ? await page.evaluate(audit) : faults, screen).toEqual([]);
  };
}
