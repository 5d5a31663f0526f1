/** In metres, from the flat's top left corner. */
export interface Point {
  x: number;
  y: number;
}

export const FLAT_SIZE = { width: 12, height: 8 };

export const ROOMS = [
  { name: 'Living room', x: 0, y: 0, width: 5, height: 5 },
  { name: 'Kitchen', x: 0, y: 5, width: 5, height: 3 },
  { name: 'Hall', x: 5, y: 0, width: 2, height: 8 },
  { name: 'Bedroom', x: 7, y: 0, width: 5, height: 4.5 },
  { name: 'Study', x: 7, y: 4.5, width: 5, height: 3.5 },
];

export const HIDING_PLACES = [
  { name: 'under the pillow', x: 10.4, y: 1.4 },
  { name: 'behind the desk', x: 11, y: 7 },
  { name: 'in the fruit bowl', x: 1, y: 7 },
  { name: 'in a coat pocket', x: 6, y: 7.3 },
  { name: 'between the sofa cushions', x: 0.9, y: 1 },
] as const;

export const START: Point = { x: 3.6, y: 3.4 };

const WALL_LOSS_DB = 4;
/** Loss for each tenfold distance; 20 dB in free space, more among furniture. */
const DECADE_LOSS_DB = 24;
const NEAREST_M = 0.3;

export const distanceBetween = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function wallsBetween(a: Point, b: Point): number {
  const crosses = (from: number, to: number, line: number): boolean => from < line !== to < line;
  const crossesAcross = (y: number, fromX: number, toX: number): boolean => {
    if (!crosses(a.y, b.y, y)) return false;
    const x = a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x);
    return x >= fromX && x <= toX;
  };
  const upright = [0, 5, 7, FLAT_SIZE.width].filter((x) => crosses(a.x, b.x, x)).length;
  return upright + Number(crossesAcross(5, 0, 5)) + Number(crossesAcross(4.5, 7, FLAT_SIZE.width));
}

/** How much weaker a signal is than at one metre with nothing in the way. */
export function lossBetween(a: Point, b: Point): number {
  const distance = Math.max(NEAREST_M, distanceBetween(a, b));
  return DECADE_LOSS_DB * Math.log10(distance) + WALL_LOSS_DB * wallsBetween(a, b);
}
