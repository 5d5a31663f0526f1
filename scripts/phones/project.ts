import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT = path.join(__dirname, '..', '..');
const OUTPUT_LIMIT_BYTES = 64 * 1024 * 1024;

/** Runs one of Expo's commands without the network, and returns what it printed. */
export function runExpo(
  command: string,
  args: string[],
  folder: string,
  env: Record<string, string> = {},
): string {
  return execFileSync(path.join(ROOT, 'node_modules', '.bin', command), args, {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: OUTPUT_LIMIT_BYTES,
  });
}

export async function inTemporaryFolder(work: (folder: string) => void | Promise<void>): Promise<void> {
  const folder = mkdtempSync(path.join(tmpdir(), 'bluetooth-finder-'));
  try {
    await work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
