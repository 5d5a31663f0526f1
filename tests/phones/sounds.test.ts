import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { makeSounds } from '@/scripts/assets/tones';

const FOLDER = path.join(__dirname, '../../assets/sounds');
const FULL_SCALE = 0x7fff;

/** Each channel of a clip as it is shipped. */
function measure(name) {
  const wav = readFileSync(path.join(FOLDER, `${name}.wav`));
  const [channels, rateHz] = [wav.readUInt16LE(22), wav.readUInt32LE(24)];
  const frames = wav.readUInt32LE(40) / 2 / channels;
  return Array.from({ length: channels }, (_, channel) => {
    const samples = Array.from({ length: frames }, (_, at) =>
      wav.readInt16LE(44 + 2 * (at * channels + channel)),
    );
    return {
      seconds: frames / rateHz,
      peak: Math.max(...samples.map(Math.abs)) / FULL_SCALE,
      cycles: samples.filter((sample, at) => sample > 0 && samples[at - 1] <= 0).length,
    };
  });
}

test('the shipped clips are those that the script makes', () => {
  const made = [...makeSounds()].map(([name, bytes]) => [name, bytes.length]);
  const shipped = readdirSync(FOLDER).map((name) => [name, readFileSync(path.join(FOLDER, name)).length]);
  expect(Object.fromEntries(shipped)).toEqual(Object.fromEntries(made));
});

test('each fine beep is higher than the one before, and than the bar’s highest', () => {
  const cycles = ['beep8', 'fine1', 'fine2', 'fine3', 'fine4'].map((name) => measure(name)[0].cycles);
  cycles.slice(1).forEach((count, index) => expect(count / cycles[index]).toBeGreaterThan(1.1));
});

test('the tick is much softer than a beep', () => {
  expect(measure('tick')[0].peak).toBeLessThan(measure('beep1')[0].peak / 3);
});

test.each([
  ['left', [1, 0]],
  ['right', [0, 1]],
  ['both', [1, 1]],
])('the %s chirp is at full level on its side only, and ends within a second', (side, levels) => {
  const channels = measure(`chirp-${side}`);
  expect(channels.map(({ peak }) => Number(peak.toFixed(1)))).toEqual(levels);
  expect(channels[0].seconds).toBeCloseTo(0.95, 2);
});
