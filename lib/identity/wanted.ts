import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import { describeName } from '@/lib/protocols/catalogue/describe';
import { MAKERS, filtersForKinds, filtersForMaker } from '@/lib/protocols/catalogue/families';
import type { ScanFilter } from '@/types/ble';
import type { Wanted } from '@/types/records';
import { matchesTyped } from '@/utils/typedFilter';

/** A typed name outweighs a kind that the device does not state, but not one that it does. */
export function wantedTest({
  kinds,
  text,
}: Wanted): (device: Pick<NearbyDevice, 'name' | 'product'>) => boolean {
  const matches = matchesTyped(text);
  const isTyped = text.trim() !== '';
  return ({ name, product: { kind, maker, description } }) => {
    const fitsKind =
      kind === null ? isTyped : kinds.length === 0 ? isTyped || kind !== 'other' : kinds.includes(kind);
    return fitsKind && matches([name, maker, description, kind]);
  };
}

/** Empty where only a name is known, since a filter needs the whole name exactly as it is sent. */
export function filtersForWanted({ kinds, text }: Wanted): ScanFilter[] {
  const maker = MAKERS.find((known) => matchesTyped(known)([text])) ?? describeName(text).maker;
  if (maker !== null) return filtersForMaker(maker);
  if (kinds.length > 0) return filtersForKinds(kinds);
  return text.trim() === '' ? filtersForKinds(['earbuds', 'watch', 'band']) : [];
}
