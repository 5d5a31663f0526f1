import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './project';

/** The development client adds the second, and a build phase strips it from release builds. */
const USAGE_KEYS = ['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription'];

function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '').sort();
}

export function checkIosProject(project: string): void {
  const plist = readFileSync(path.join(project, 'ios/BluetoothFinder/Info.plist'), 'utf8');
  const [modes = ''] = captures(plist, /<key>UIBackgroundModes<\/key>\s*<array>([^]*?)<\/array>/g);
  assert.deepEqual(captures(modes, /<string>(.*?)<\/string>/g), ['audio', 'bluetooth-central']);
  assert.deepEqual(captures(plist, /<key>(\w+UsageDescription)<\/key>/g), USAGE_KEYS);
  assert.match(plist, /<key>NSBluetoothAlwaysUsageDescription<\/key>\s*<string>Bluetooth Finder listens/);

  const linked = runExpo('expo-modules-autolinking', ['resolve', '--platform', 'apple', '--json'], project);
  assert.ok(linked.includes('"PocketModule"'), 'The pocket module is not linked.');
}
