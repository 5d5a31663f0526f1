import fc from 'fast-check';
import { encodeHeartRate, heartZone, isUsableBeat, parseHeartRate } from '@/lib/protocols/heartRate';
import { hex, QUICK, uint16 } from './support';

test.each([
  ['00 8c', { bpm: 140, contact: null, energyKj: null, rrMs: [] }],
  ['02 8c', { bpm: 140, contact: null, energyKj: null, rrMs: [] }],
  ['05 2c01', { bpm: 300, contact: false, energyKj: null, rrMs: [] }],
  ['1e 8c 6400 0002 8001', { bpm: 140, contact: true, energyKj: 100, rrMs: [500, 375] }],
  ['10 8c 0002 ff', { bpm: 140, contact: null, energyKj: null, rrMs: [500] }],
  ['e0 8c 0002', { bpm: 140, contact: null, energyKj: null, rrMs: [] }],
])('reads %s', (bytes, measurement) => expect(parseHeartRate(hex(bytes))).toEqual(measurement));

test.each(['', '06', '01 8c', '08 8c 01', '10 8c'])('"%s" lacks a field that it promises', (bytes) => {
  expect(parseHeartRate(hex(bytes))).toBeNull();
});

test('measurements round-trip', () => {
  const measurements = fc.record({
    bpm: fc.oneof(fc.nat(255), uint16),
    contact: fc.option(fc.boolean()),
    energyKj: fc.option(uint16),
    rrMs: fc.array(uint16.map((steps) => (steps * 1000) / 1024)),
  });
  fc.assert(
    fc.property(measurements, (sent) => {
      expect(parseHeartRate(encodeHeartRate(sent))).toEqual(sent);
    }),
    QUICK,
  );
});

test('any bytes give null or a measurement that encodes to the same meaning', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      const heard = parseHeartRate(bytes);
      expect(heard && parseHeartRate(encodeHeartRate(heard))).toEqual(heard);
    }),
    QUICK,
  );
});

test('zero BPM and lost contact are not usable beats', () => {
  const usable = ['00 8c', '06 8c', '06 00', '04 8c'].map((bytes) =>
    isUsableBeat(parseHeartRate(hex(bytes))),
  );
  expect(usable).toEqual([true, true, false, false]);
});

test.each([100, 170, 190, 210])('with a maximum of %d, each zone starts exactly on its boundary', (maxHr) => {
  const floors = [6, 7, 8, 9].map((tenths) => (maxHr / 10) * tenths);
  expect(floors.map((bpm) => heartZone(bpm, maxHr))).toEqual([2, 3, 4, 5]);
  expect(floors.map((bpm) => heartZone(bpm - 1, maxHr))).toEqual([1, 2, 3, 4]);
  expect(heartZone(maxHr + 20, maxHr)).toBe(5);
});
