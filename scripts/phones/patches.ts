import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from './project';

function fileOf(diff: string): string {
  const file = /^\+\+\+ b\/(.+)$/m.exec(diff)?.[1];
  assert.ok(file, 'A patch names no file.');
  return file;
}

/** Each hunk, as it reads once applied, must be in the installed file. */
function checkPatchedFile(diff: string): void {
  const file = fileOf(diff);
  const installed = existsSync(path.join(ROOT, file)) ? readFileSync(path.join(ROOT, file), 'utf8') : '';
  for (const hunk of diff.split(/^@@.*\n/m).slice(1)) {
    const lines = hunk.split('\n').filter((line) => /^[ +]/.test(line));
    const patched = lines.map((line) => line.slice(1)).join('\n');
    assert.ok(installed.includes(patched), `${file} is not patched. Run npm install.`);
  }
}

function readDiffs(): string[] {
  const folder = path.join(ROOT, 'patches');
  const diffs = readdirSync(folder).flatMap((name) =>
    readFileSync(path.join(folder, name), 'utf8')
      .split(/^diff --git /m)
      .slice(1),
  );
  assert.ok(diffs.length > 0, 'The patch to react-native-ble-plx is missing.');
  return diffs;
}

export function patchedFiles(): string[] {
  return readDiffs().map(fileOf);
}

export function checkPatches(): void {
  readDiffs().forEach(checkPatchedFile);
}
