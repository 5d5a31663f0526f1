import { pipeline } from 'node:stream/promises';

import { messageOf } from '@/utils/errors';

import { readRecording } from './recordings/readRecording';
import { REPLAY_HEADER, replayCsv } from './recordings/replayCsv';

const USAGE = `Usage: npm run -s replay -- FILE...

Runs CSV recordings with the columns t_ms and rssi (and ax, ay and az for motion) through the radar,
and prints what it shows every 250 ms. See docs/radar.md.`;
const EXIT_FAILURE = 1;
const EXIT_USAGE = 2;

function fail(error: unknown): void {
  console.error(messageOf(error));
  process.exitCode = EXIT_FAILURE;
}

/** A bad file is reported and gives no rows; the other files still replay. */
function* replayAll(files: string[]): Generator<string> {
  let header = REPLAY_HEADER;
  for (const file of files) {
    try {
      const rows = readRecording(file);
      yield header;
      header = '';
      yield* replayCsv(file, rows);
    } catch (error) {
      fail(error);
    }
  }
}

const files = process.argv.slice(2);
if (files.includes('--help') || files.includes('-h')) {
  console.log(USAGE);
} else if (files.length === 0) {
  console.error(USAGE);
  process.exitCode = EXIT_USAGE;
} else {
  pipeline(replayAll(files), process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` that has seen enough is no failure.
    if (error.code !== 'EPIPE') fail(error);
  });
}
