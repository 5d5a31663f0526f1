export const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const PEAK = 0.9 * 0x7fff;

/** 16-bit PCM, from channels of equal length: one, or left and right. */
export function toWav(...channels: number[][]): Buffer {
  const frameBytes = channels.length * BYTES_PER_SAMPLE;
  const dataBytes = (channels[0]?.length ?? 0) * frameBytes;
  const wav = Buffer.alloc(HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(channels.length, 22);
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * frameBytes, 28);
  wav.writeUInt16LE(frameBytes, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  channels.forEach((samples, channel) => {
    const offset = HEADER_BYTES + channel * BYTES_PER_SAMPLE;
    samples.forEach((sample, frame) =>
      wav.writeInt16LE(Math.round(sample * PEAK), offset + frame * frameBytes),
    );
  });
  return wav;
}
