import type { Advert, ManufacturerData } from '@/lib/protocols/advertTypes';
import type { Uuid } from '@/types/ble';
import type { Product } from '@/types/records';

import { readAppearance } from '../appearance';
import { parseBeacons } from '../beacons';
import { toUtf8Bytes } from '../bytes';
import { companyName } from '../names';
import { identifyTracker } from '../trackers';
import { fullUuid } from '../uuid';
import { SOUNDCORE } from './audioFamilies';
import { readName } from './byName';
import { TILE } from './clutterFamilies';
import { FAMILIES } from './families';
import { plainProduct, tagOrBeacon, type Family } from './family';
import { EVIDENCE, evidenceFor, mergeProducts, UNKNOWN_PRODUCT } from './product';

interface Marked {
  family: Family;
  plain: Product;
}

const BY_COMPANY = indexBy((family) => family.companies ?? []);
const BY_SERVICE = indexBy((family) => (family.services ?? []).map(fullUuid));
const NO_DATA = new Uint8Array();
const SOUNDCORE_MARK = toUtf8Bytes('soundc');
const ANY_SOUNDCORE = plainProduct(SOUNDCORE);
const WITH_TILE_BUILT_IN: Product = {
  ...UNKNOWN_PRODUCT,
  description: 'Device with Tile',
  evidence: EVIDENCE.network,
};

/** What one advertising payload shows its sender to be. */
export function describeAdvert(advert: Advert): Product {
  // Services come first and so win a tie, because some makers fill the company number with other data.
  let product = UNKNOWN_PRODUCT;
  for (const { uuid, data } of advert.serviceData) product = mergeProducts(product, readService(uuid, data));
  for (const uuid of advert.serviceUuids) product = mergeProducts(product, readService(uuid, NO_DATA));
  for (const entry of advert.manufacturerData) product = mergeProducts(product, readCompany(entry));
  if (product.evidence < EVIDENCE.tag) product = mergeProducts(product, readTagOrBeacon(advert));
  if (advert.appearance !== null) product = mergeProducts(product, byAppearance(advert.appearance));
  if (advert.name === null) return product;

  product = mergeProducts(product, readName(advert.name, product.family));
  // A Tile tag is nameless or called "Tile", so any other name belongs to a product with Tile built in.
  return product.family === TILE.key && !/^tile\b/i.test(advert.name) ? WITH_TILE_BUILT_IN : product;
}

/** What a paired or remembered name shows. */
export function describeName(name: string): Product {
  return readName(name, null);
}

function indexBy<Mark>(marksOf: (family: Family) => Mark[]): Map<Mark, Marked> {
  const index = new Map<Mark, Marked>();
  for (const family of FAMILIES) {
    const marked = { family, plain: plainProduct(family) };
    for (const mark of marksOf(family)) if (!index.has(mark)) index.set(mark, marked);
  }
  return index;
}

function readService(uuid: Uuid, data: Uint8Array): Product {
  const marked = BY_SERVICE.get(uuid);
  if (!marked) return UNKNOWN_PRODUCT;
  return marked.family.readService?.(data, marked.plain) ?? marked.plain;
}

function readCompany({ companyId, data }: ManufacturerData): Product {
  if (contains(data, SOUNDCORE_MARK)) return ANY_SOUNDCORE;
  const marked = BY_COMPANY.get(companyId);
  if (marked) return marked.family.readCompany?.(data, marked.plain) ?? marked.plain;
  const maker = companyName(companyId);
  if (maker === null) return UNKNOWN_PRODUCT;
  return { ...UNKNOWN_PRODUCT, maker, description: `${maker} device`, evidence: EVIDENCE.company };
}

function contains(data: Uint8Array, mark: Uint8Array): boolean {
  const first = mark[0] ?? 0;
  for (let at = data.indexOf(first); at >= 0; at = data.indexOf(first, at + 1))
    if (mark.every((byte, offset) => data[at + offset] === byte)) return true;
  return false;
}

function readTagOrBeacon(advert: Advert): Product {
  const description = identifyTracker(advert)?.label ?? (parseBeacons(advert).length > 0 ? 'Beacon' : null);
  return description === null ? UNKNOWN_PRODUCT : tagOrBeacon(description);
}

function byAppearance(value: number): Product {
  const likeness = readAppearance(value);
  if (likeness === null) return UNKNOWN_PRODUCT;
  const { kind, label } = likeness;
  return { ...UNKNOWN_PRODUCT, kind, description: label, evidence: evidenceFor(kind, EVIDENCE.appearance) };
}
