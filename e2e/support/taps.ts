import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS_PX } from '../../components/ui/doubleTap';

const TAP_GAP_MS = 175;
const TOUCH_MS = 40;
const MARGIN_MS = 50;

/** Remembers the page's latest click, in the page. */
function noteClicks() {
  addEventListener('click', (event) => (window.lastClick = event), { capture: true });
}

/** How long a click on this element must wait so as not to be the second of a double tap. */
function waitMsFor(element, { withinMs, radiusPx }) {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  const { clientX: x, clientY: y, timeStamp } = window.lastClick ?? {};
  const isNear = x > left - radiusPx && x < right + radiusPx && y > top - radiusPx && y < bottom + radiusPx;
  return isNear ? timeStamp + withinMs - performance.now() : 0;
}

/**
 * Playwright can click twice on one spot faster than a person who means both, and the app would ignore the second.
 * This makes a locator's click wait as that person would. Playwright has no hook for it, hence the prototype.
 */
export async function paceClicks(page) {
  await page.addInitScript(noteClicks);
  const locators = Object.getPrototypeOf(page.locator('html'));
  if (locators.unpacedClick) return;
  locators.unpacedClick = locators.click;
  locators.click = async function (options) {
    // Scrolls to the element and waits for it to keep still, so that it is measured where it will be clicked.
    await this.unpacedClick({ ...options, trial: true });
    await pause(this);
    await this.unpacedClick(options);
  };
}

async function pause(locator) {
  const limits = { withinMs: DOUBLE_TAP_MS + MARGIN_MS, radiusPx: DOUBLE_TAP_RADIUS_PX };
  const waitMs = await locator.evaluate(waitMsFor, limits);
  if (waitMs > 0) await locator.page().waitForTimeout(waitMs);
}

/**
 * Two touches on one spot, and then time for whatever they started. Each carries its own time, as on a phone, so a
 * busy machine cannot stretch the gap. The second is sent once the page has drawn what the first brought up.
 */
export async function doubleTap(locator) {
  const page = locator.page();
  await locator.unpacedClick({ trial: true });
  await pause(locator);
  const { x, y, width, height } = await locator.boundingBox();
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  const send = (type, afterMs, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points,
      timestamp: (startMs + afterMs) / 1000,
    });
  for (const afterMs of [0, TAP_GAP_MS]) {
    await send('touchStart', afterMs, touchPoints);
    await send('touchEnd', afterMs + TOUCH_MS, []);
    await page.waitForTimeout(TAP_GAP_MS);
  }
  await page.waitForTimeout(DOUBLE_TAP_MS);
  await session.detach();
}
