import type { Clock } from '@/lib/phone/clock';
import { CHARACTERISTIC, SERVICE, findCharacteristic } from '@/lib/protocols/gatt';
import { standardMeaningOf } from '@/lib/protocols/standardValues';
import type { InspectorState, TreeCharacteristic, TreeService } from '@/lib/stores/inspector';
import type { Connection } from '@/types/ble';
import type { Cancel } from '@/types/common';
import { SECOND_MS } from '@/utils/time';

const FACTS = [
  { label: 'Battery', at: [SERVICE.battery, CHARACTERISTIC.batteryLevel], rereadMs: 10 * SECOND_MS },
  { label: 'Manufacturer', at: [SERVICE.deviceInformation, CHARACTERISTIC.manufacturerName], rereadMs: null },
  { label: 'Model', at: [SERVICE.deviceInformation, CHARACTERISTIC.modelNumber], rereadMs: null },
  { label: 'Firmware', at: [SERVICE.deviceInformation, CHARACTERISTIC.firmwareRevision], rereadMs: null },
] as const;

function sourceOf(services: TreeService[], { at }: (typeof FACTS)[number]): TreeCharacteristic | undefined {
  const found = findCharacteristic(services, at[0], at[1]);
  return services.flatMap(({ characteristics }) => characteristics).find((other) => other === found);
}

/** Battery level and device information, from the latest values however they arrived. */
export function factsOf({
  services,
  values,
}: Pick<InspectorState, 'services' | 'values'>): { label: string; value: string }[] {
  return FACTS.flatMap((fact) => {
    const source = sourceOf(services, fact);
    const bytes = source && values[source.path];
    const value = bytes && standardMeaningOf(source.uuid, bytes);
    return value ? { label: fact.label, value } : [];
  });
}

/** A value that cannot be read is not asked for again; reading it in the tree shows why. */
export function keepFactsRead(
  clock: Clock,
  connection: Connection,
  services: TreeService[],
  onValue: (path: string, value: Uint8Array) => void,
): Cancel {
  let isCancelled = false;
  const timers = new Map<string, Cancel>();

  async function read(source: TreeCharacteristic, rereadMs: number | null): Promise<void> {
    const value = await connection.read(source.key).catch(() => null);
    if (isCancelled || !value) return;
    onValue(source.path, value);
    if (rereadMs === null) return;
    const cancel = clock.after(rereadMs, () => read(source, rereadMs));
    timers.set(source.path, cancel);
  }

  for (const fact of FACTS) {
    const source = sourceOf(services, fact);
    if (source) void read(source, fact.rereadMs);
  }
  return () => {
    isCancelled = true;
    timers.forEach((cancel) => cancel());
  };
}
