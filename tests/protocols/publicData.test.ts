import { readFileSync } from 'node:fs';
import { parseAdvert } from '@/lib/protocols/advert';
import { ATTRIBUTE_NAMES } from '@/lib/protocols/attributeNames';
import { parseBeacons } from '@/lib/protocols/beacons';
import { fromHex, toHex } from '@/lib/protocols/bytes';
import { describeAdvert } from '@/lib/protocols/catalogue/describe';
import { COMPANY_NAMES } from '@/lib/protocols/companyNames';
import { parseHeartRate } from '@/lib/protocols/heartRate';
import { flagTracker } from '@/lib/protocols/trackers';
import { fullUuid } from '@/lib/protocols/uuid';
import { describeWithSharedData, sharedData } from '../support/sharedData';

const load = (...parts) => JSON.parse(readFileSync(sharedData(...parts), 'utf8'));
const lowerHex = (bytes) => toHex(bytes).toLowerCase();
const BEACON_TYPES = ['iBeacon', 'altBeacon', 'eddystoneUid', 'eddystoneUrl', 'eddystoneTlm'];

const DEPARTURES = {
  // The AltBeacon specification requires the last byte; this vector's source does without it.
  'altlib-missing-reserved-byte': { type: null, manufacturerId: 0x0118 },
  // The source checks the temperature only to within 0.1 °C; 0x4711 / 256 is the exact value.
  'bt-tlm-fraction': { type: 'eddystoneTlm', tempC: 0x4711 / 256 },
};

function decode(rawAdHex) {
  const advert = parseAdvert(fromHex(rawAdHex));
  const [manufacturer] = advert.manufacturerData;
  return {
    type: null,
    ...parseBeacons(advert)[0],
    name: advert.name,
    txPowerLevel: advert.txPower,
    serviceUuids: advert.serviceUuids,
    serviceData: Object.fromEntries(advert.serviceData.map(({ uuid, data }) => [uuid, lowerHex(data)])),
    manufacturerId: manufacturer?.companyId ?? null,
    manufacturerData: manufacturer && lowerHex(manufacturer.data),
    tracker: flagTracker(advert)?.type ?? null,
  };
}

describeWithSharedData('vectors from other projects', () => {
  // Three invented Tile and SmartTag frames hold the right UUID but not the real layout.
  // They are flagged as the vectors expect, because a tag whose state cannot be read is always flagged.
  test('adverts decode as expected, and nothing else is taken for a beacon or a tracker', () => {
    const vectors = load('vectors', 'adverts.json');
    expect(vectors.length).toBeGreaterThan(0);
    for (const { id, category, rawAdHex, expect: asserted } of vectors) {
      // `label` is the source's own wording.
      const { label, ...expected } = DEPARTURES[id] ?? asserted;
      const type = BEACON_TYPES.includes(category) ? category : null;
      expect({ id, ...decode(rawAdHex) }).toMatchObject({ id, type, tracker: null, ...expected });
    }
  });

  test('devices get the right kind and a fair description', () => {
    const vectors = load('vectors', 'devices.json');
    expect(vectors.length).toBeGreaterThan(0);
    const wrong = vectors.flatMap(({ hex, kind, words, note }) => {
      const product = describeAdvert(parseAdvert(fromHex(hex)));
      const text = (product.description ?? '').toLowerCase();
      const isRight = product.kind === kind && words.every((word) => text.includes(word));
      return isRight ? [] : [{ note, kind, words, product }];
    });
    expect(wrong).toEqual([]);
  });

  test('heart rate measurements decode as expected', () => {
    const vectors = load('vectors', 'heart-rate.json');
    expect(vectors.length).toBeGreaterThan(0);
    for (const { id, hex, expect: expected } of vectors) {
      const heard = parseHeartRate(fromHex(hex));
      const actual = heard
        ? { ...heard, energy: heard.energyKj, rr: heard.rrMs.map((ms) => (ms * 1024) / 1000) }
        : { invalid: true };
      expect({ id, ...actual }).toMatchObject({ id, ...expected });
    }
  });
});

describeWithSharedData('the app’s tables against the assigned numbers', () => {
  const mismatches = (ours, assigned) =>
    [...ours].filter(([key, name]) => {
      const words = (assigned.get(key) ?? '').toLowerCase().split(/[^a-z0-9&]+/);
      return !name
        .toLowerCase()
        .split(' ')
        .every((word) => words.includes(word));
    });

  test('companies', () => {
    const assigned = new Map(
      load('assigned-numbers', 'company_ids.json').map(({ code, name }) => [code, name]),
    );
    expect(mismatches(COMPANY_NAMES, assigned)).toEqual([]);
  });

  test('services, characteristics and descriptors', () => {
    const assigned = ['service', 'characteristic', 'descriptor']
      .flatMap((kind) => load('assigned-numbers', `${kind}_uuids.json`))
      .map(({ uuid, name, identifier }) => [fullUuid(uuid), `${name} ${identifier}`]);
    expect(mismatches(ATTRIBUTE_NAMES, new Map(assigned))).toEqual([]);
  });

  test.each([
    ['Phone', 'Phone'],
    ['Computer', 'Computer'],
    ['Watch', 'Watch'],
    ['Remote Control', 'Remote control'],
    ['Tag', 'Tag'],
    ['Keyring', 'Keyring'],
    ['Thermometer', 'Thermometer'],
    ['Heart Rate Sensor', 'Heart rate strap'],
    ['Running Walking Sensor', 'Running sensor'],
    ['Cycling', 'Cycling sensor'],
    ['Audio Sink', 'Speaker'],
    ['Wearable Audio Device', 'Earbuds'],
    ['Hearing aid', 'Hearing aid'],
  ])('the appearance "%s" is labelled "%s"', (assignedName, label) => {
    const { category } = load('assigned-numbers', 'gap_appearance.json').find(
      ({ name }) => name === assignedName,
    );
    expect(describeAdvert({ ...parseAdvert(new Uint8Array()), appearance: category << 6 }).description).toBe(
      label,
    );
  });
});
