import type { BeaconFrame } from './beacons';
import { signed } from './wording';

interface Field {
  label: string;
  value: string;
}

const TITLES: Record<BeaconFrame['type'], string> = {
  iBeacon: 'iBeacon',
  altBeacon: 'AltBeacon',
  eddystoneUid: 'Eddystone-UID',
  eddystoneUrl: 'Eddystone-URL',
  eddystoneTlm: 'Eddystone-TLM',
};
const UNSUPPORTED = 'Not supported';
const TENTHS_PER_SECOND = 10;
const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;

export function describeBeacon(frame: BeaconFrame): { title: string; fields: Field[] } {
  return { title: TITLES[frame.type], fields: fieldsOf(frame) };
}

function fieldsOf(frame: BeaconFrame): Field[] {
  switch (frame.type) {
    case 'iBeacon':
    case 'altBeacon':
      return [
        { label: 'UUID', value: frame.uuid },
        { label: 'Major', value: String(frame.major) },
        { label: 'Minor', value: String(frame.minor) },
        txPowerField(frame.txPower),
      ];
    case 'eddystoneUid':
      return [
        { label: 'Namespace', value: frame.namespace },
        { label: 'Instance', value: frame.instance },
        txPowerField(frame.txPower),
      ];
    case 'eddystoneUrl':
      return [{ label: 'URL', value: frame.url }, txPowerField(frame.txPower)];
    case 'eddystoneTlm':
      return [
        { label: 'Battery', value: frame.battMv === null ? UNSUPPORTED : `${frame.battMv} mV` },
        { label: 'Temperature', value: frame.tempC === null ? UNSUPPORTED : temperatureText(frame.tempC) },
        { label: 'Adverts sent', value: String(frame.advCount) },
        { label: 'Running for', value: uptimeText(frame.secCount) },
      ];
  }
}

function txPowerField(dbm: number): Field {
  return { label: 'Tx power', value: `${signed(dbm)} dBm` };
}

function temperatureText(celsius: number): string {
  return `${signed(Number(celsius.toFixed(2)))} °C`;
}

function uptimeText(tenths: number): string {
  const seconds = Math.floor(tenths / TENTHS_PER_SECOND);
  const parts = [
    { unit: 'd', count: Math.floor(seconds / SECONDS_PER_DAY) },
    { unit: 'h', count: Math.floor((seconds % SECONDS_PER_DAY) / SECONDS_PER_HOUR) },
    { unit: 'min', count: Math.floor((seconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE) },
    { unit: 's', count: seconds % SECONDS_PER_MINUTE },
  ].filter(({ count }) => count > 0);
  return parts.map(({ count, unit }) => `${count} ${unit}`).join(' ') || '0 s';
}
