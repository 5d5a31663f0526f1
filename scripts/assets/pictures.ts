import { chromium } from '@playwright/test';

import brand from '../../assets/brand.json';
import { BROWSER } from '../chromium';

/** Pictures are drawn on a square of 100 units, centred on the origin. */
const RING_RADII = [27, 45];
const RING_WIDTH = 9;
const DOT_RADIUS = 12;
/** Each ring is open towards the upper right, where the found device sits. */
const RING_GAP_DEGREES = 72;
const GAP_BEARING_DEGREES = -45;
const BLIP = { distance: 41, radius: 8 };

interface Picture {
  sizePx: number;
  /** The share of the picture's width that the mark takes. */
  markShare: number;
  /** The corner radius of the violet ground, or null for none. */
  groundCorner: number | null;
}

const PICTURES: Record<string, Picture> = {
  'icon.png': { sizePx: 1024, markShare: 0.66, groundCorner: 0 },
  // Launchers may crop an adaptive icon to the central 61%.
  'adaptive-icon.png': { sizePx: 1024, markShare: 0.46, groundCorner: null },
  'notification-icon.png': { sizePx: 96, markShare: 0.9, groundCorner: null },
  'splash.png': { sizePx: 512, markShare: 0.64, groundCorner: 50 },
  'favicon.png': { sizePx: 48, markShare: 0.76, groundCorner: 22 },
};

function ring(radius: number): string {
  const drawnDegrees = 360 - RING_GAP_DEGREES;
  return `<circle r="${radius}" fill="none" stroke="white" stroke-width="${RING_WIDTH}" stroke-linecap="round"
    pathLength="360" stroke-dasharray="${drawnDegrees} 360" transform="rotate(${RING_GAP_DEGREES / 2})"/>`;
}

function toSvg({ sizePx, markShare, groundCorner }: Picture): string {
  const ground =
    groundCorner === null
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${groundCorner}" fill="${brand.violet}"/>`;
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100" style="display:block">${ground}
    <g fill="white" transform="scale(${markShare}) rotate(${GAP_BEARING_DEGREES})">
      ${RING_RADII.map(ring).join('')}
      <circle r="${DOT_RADIUS}"/><circle cx="${BLIP.distance}" r="${BLIP.radius}"/>
    </g></svg>`;
}

/** Every picture, by file name. */
export async function makePictures(): Promise<Map<string, Buffer>> {
  const browser = await chromium.launch(BROWSER);
  try {
    const page = await browser.newPage();
    const pictures = new Map<string, Buffer>();
    for (const [name, picture] of Object.entries(PICTURES)) {
      await page.setViewportSize({ width: picture.sizePx, height: picture.sizePx });
      await page.setContent(`<body style="margin:0">${toSvg(picture)}</body>`);
      pictures.set(name, await page.screenshot({ omitBackground: true }));
    }
    return pictures;
  } finally {
    await browser.close();
  }
}
