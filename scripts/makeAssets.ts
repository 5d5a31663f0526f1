import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { makePictures } from './assets/pictures';
import { makeSounds } from './assets/tones';

const ASSETS = path.join(__dirname, '..', 'assets');

function writeAll(folder: string, files: Map<string, Buffer>): void {
  mkdirSync(path.join(ASSETS, folder), { recursive: true });
  for (const [name, bytes] of files) {
    writeFileSync(path.join(ASSETS, folder, name), bytes);
    console.log(`assets/${folder}/${name}: ${bytes.length} bytes`);
  }
}

async function main(): Promise<void> {
  writeAll('sounds', makeSounds());
  writeAll('images', await makePictures());
}

void main();
