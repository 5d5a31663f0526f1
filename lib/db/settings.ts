import * as v from 'valibot';

import { MAX_HR_RANGE } from '@/lib/inputRules';
import type { Settings } from '@/types/records';
import type { KeyValueStore } from '@/types/storage';

const KEY = 'settings';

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

export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  return v.parse(stored, await store.getItem(KEY));
}

export function storeSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return store.setItem(KEY, JSON.stringify(settings));
}

export function deleteSettings(store: KeyValueStore): Promise<void> {
  return store.removeItem(KEY);
}
