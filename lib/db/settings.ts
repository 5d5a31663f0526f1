import * as v from 'valibot';

import { MAX_HR_RANGE } from '@/lib/inputRules';
import type { Settings } from '@/types/records';
import type { KeyValueStore } from '@/types/storage';

import { inPlainWords } from './failures';

const KEY = 'settings';
/**
 * Stored in place of the settings while "Delete all data" runs. Onboarding stores settings again, so a mark that
 * could not be removed never costs what is saved afterwards.
 */
const WIPE_MARK = 'wiping';

const between = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

/** Each field falls back by itself, so one damaged value does not cost the others. */
const schema = v.object({
  onboarded: v.fallback(v.boolean(), false),
  proMode: v.fallback(v.boolean(), false),
  soundDefault: v.fallback(v.boolean(), true),
  vibrationDefault: v.fallback(v.boolean(), true),
  volume: v.fallback(between(0, 1), 0.8),
  maxHr: v.fallback(v.pipe(between(MAX_HR_RANGE.min, MAX_HR_RANGE.max), v.integer()), 190),
  adFreeUntil: v.fallback(v.nullable(v.number()), null),
  toolsUnlockedUntil: v.fallback(v.nullable(v.number()), null),
});

export const DEFAULT_SETTINGS: Settings = v.parse(schema, {});

const stored = v.fallback(v.pipe(v.string(), v.parseJson(), schema), DEFAULT_SETTINGS);

const read = (store: KeyValueStore): Promise<string | null> => inPlainWords(() => store.getItem(KEY));
const write = (store: KeyValueStore, text: string): Promise<void> =>
  inPlainWords(() => store.setItem(KEY, text));

export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  return v.parse(stored, await read(store));
}

export function storeSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return write(store, JSON.stringify(settings));
}

export function deleteSettings(store: KeyValueStore): Promise<void> {
  return inPlainWords(() => store.removeItem(KEY));
}

export function markWipe(store: KeyValueStore): Promise<void> {
  return write(store, WIPE_MARK);
}

export async function isWipeMarked(store: KeyValueStore): Promise<boolean> {
  return (await read(store)) === WIPE_MARK;
}
