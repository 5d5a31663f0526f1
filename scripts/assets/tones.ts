const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK = 0.9 * 0x7fff;
const FADE_MS = 6;
/** Some players drop the last moments of a clip, so the tone ends before the clip does. */
const TAIL_MS = 20;

/** Phone speakers give little below about 600 Hz, so every tone stays above it. */
const LOWEST_BEEP_HZ = 880;
/** A major pentatonic scale, whose steps are easy to tell apart. */
const BEEP_SEMITONES = [0, 2, 4, 7, 9, 12, 14, 16];
/** Short enough to leave a gap at the fastest pace, one beep every 150 ms. */
const BEEP_MS = 70;
const COLDER = { fromHz: 1100, toHz: 620, durationMs: 280 };

interface Tone {
  fromHz: number;
  toHz: number;
  durationMs: number;
}

function sampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

/** A sine with some of its octave, which carries through a pocket, faded at both ends against clicks. */
function synthesise({ fromHz, toHz, durationMs }: Tone): number[] {
  const count = sampleCount(durationMs);
  const fadeCount = sampleCount(FADE_MS);
  let phase = 0;
  const samples = Array.from({ length: count }, (_, index) => {
    phase += (2 * Math.PI * (fromHz + ((toHz - fromHz) * index) / count)) / SAMPLE_RATE_HZ;
    const gain = Math.min(1, index / fadeCount, (count - index) / fadeCount);
    return gain * (0.85 * Math.sin(phase) + 0.25 * Math.sin(2 * phase));
  });
  return [...samples, ...new Array<number>(sampleCount(TAIL_MS)).fill(0)];
}

/** Mono, 16-bit PCM. */
function toWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channels
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * PEAK), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

/** Every sound, by file name. */
export function makeSounds(): Map<string, Buffer> {
  const sounds = new Map([['colder.wav', toWav(synthesise(COLDER))]]);
  BEEP_SEMITONES.forEach((semitones, index) => {
    const pitchHz = LOWEST_BEEP_HZ * 2 ** (semitones / 12);
    sounds.set(
      `beep${index + 1}.wav`,
      toWav(synthesise({ fromHz: pitchHz, toHz: pitchHz, durationMs: BEEP_MS })),
    );
  });
  return sounds;
}
