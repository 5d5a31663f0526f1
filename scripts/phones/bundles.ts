import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { inTemporaryFolder, ROOT, runExpo } from './project';

const PLATFORMS = ['android', 'ios'];
const MEGABYTE = 1_000_000;
const ANDROID_LIMIT_BYTES = 6 * MEGABYTE;
const DEMO_ONLY = /(^|\/)(lib\/simulator|components\/demo)\//;
/** Finding these shows that the source map's paths are being read rightly. */
const PHONE_ONLY = ['lib/ble/plx/client.ts', 'lib/phone/native/phone.ts'];

function checkBundle(output: string, platform: string): void {
  const folder = path.join(output, '_expo/static/js', platform);
  const bundles = readdirSync(folder)
    .filter((name) => name.endsWith('.js'))
    .map((name) => path.join(folder, name));
  const sizeBytes = bundles.reduce((sum, bundle) => sum + statSync(bundle).size, 0);
  const sources = bundles.flatMap(
    (bundle): string[] => JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources,
  );
  console.log(
    `  ${platform}: ${(sizeBytes / MEGABYTE).toFixed(2)} MB of JavaScript, ${sources.length} modules`,
  );

  for (const file of PHONE_ONLY) {
    assert.ok(
      sources.some((source) => source.endsWith(file)),
      `The ${platform} bundle lacks ${file}.`,
    );
  }
  const strays = sources.filter((source) => DEMO_ONLY.test(source) && !source.includes('node_modules/'));
  assert.ok(strays.length === 0, `The ${platform} bundle holds the demo's ${strays.join(', ')}.`);
  if (platform === 'android') assert.ok(sizeBytes < ANDROID_LIMIT_BYTES, 'The Android bundle is over 6 MB.');
}

/** Without bytecode, since the Hermes compiler is not published for every kind of computer. */
export function checkBundles(): Promise<void> {
  return inTemporaryFolder((output) => {
    const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    runExpo('expo', ['export', ...platforms, '--no-bytecode', '--source-maps', '--output-dir', output], ROOT);
    for (const platform of PLATFORMS) checkBundle(output, platform);
  });
}
