import type { Battery, DeviceKind, Product } from '@/types/records';

/**
 * What a conclusion rests on, weakest first. Every sign of earbuds, a watch or a band outranks
 * every sign of clutter except a model's name, so that the lost thing is not filed away.
 * Saved devices store these numbers.
 */
export const EVIDENCE = {
  none: 0,
  /** The number of a company outside the catalogue, often the maker of the radio chip. */
  company: 1,
  /** A tag's or beacon's frame, which other products have built in. */
  tag: 2,
  /** Phones, tags and earbuds all send it. */
  findHub: 3,
  /** A service that many makers and kinds of device use, such as Fast Pair. */
  network: 4,
  maker: 5,
  clutter: 6,
  /** Watches broadcast heart rate too. */
  heartRate: 7,
  appearance: 8,
  productId: 9,
  /** A word such as "buds" in the name. */
  word: 10,
  modelName: 11,
} as const;

export const UNKNOWN_PRODUCT: Product = {
  family: null,
  maker: null,
  model: null,
  kind: null,
  description: null,
  colour: null,
  battery: null,
  evidence: EVIDENCE.none,
};

/** The evidence for a kind: `level` for something that people lose, and less for clutter. */
export function evidenceFor(kind: DeviceKind, level: number): number {
  return kind === 'other' ? EVIDENCE.clutter : level;
}

/** Null for a battery of which no level is known. */
export function knownBattery(battery: Battery): Battery | null {
  return (battery.left ?? battery.right ?? battery.case) === null ? null : battery;
}

/** Adds up the facts about one device. Returns `known` itself when `fresh` changes nothing. */
export function mergeProducts(known: Product, fresh: Product): Product {
  if (fresh === known || fresh === UNKNOWN_PRODUCT) return known;
  if (known === UNKNOWN_PRODUCT) return fresh;
  const merged: Product = {
    ...(isMoreSpecific(fresh, known) ? withFamilyOf(fresh, known) : withFamilyOf(known, fresh)),
    colour: fresh.colour ?? known.colour,
    battery: fresh.battery ?? known.battery,
    evidence: Math.max(known.evidence, fresh.evidence),
  };
  return isSameProduct(merged, known) ? known : merged;
}

function isMoreSpecific(fresh: Product, known: Product): boolean {
  const agree = fresh.kind === known.kind && (fresh.maker ?? known.maker) === (known.maker ?? fresh.maker);
  if (agree && (fresh.model === null) !== (known.model === null)) return known.model === null;
  if (fresh.evidence !== known.evidence) return fresh.evidence > known.evidence;
  // A whole name follows a shortened one.
  return agree && (fresh.description ?? '').startsWith(known.description ?? '');
}

/** Gives a product of no known make the other's family: "Earbuds" and Bose's mark make "Bose earbuds". */
function withFamilyOf(product: Product, { family, maker, kind, evidence }: Product): Product {
  if (product.maker !== null || evidence <= EVIDENCE.tag || kind === 'other') return product;
  if (maker === null) return { ...product, family: product.family ?? family };
  const noun = (product.description ?? 'device').replace(/^[A-Z][^A-Z]*$/, (words) => words.toLowerCase());
  return { ...product, family, maker, description: `${maker} ${noun}` };
}

function isSameProduct(a: Product, b: Product): boolean {
  return (
    a.family === b.family &&
    a.maker === b.maker &&
    a.model === b.model &&
    a.kind === b.kind &&
    a.description === b.description &&
    a.colour === b.colour &&
    a.evidence === b.evidence &&
    a.battery?.left === b.battery?.left &&
    a.battery?.right === b.battery?.right &&
    a.battery?.case === b.battery?.case
  );
}
