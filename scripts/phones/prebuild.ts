import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { checkAndroidProject } from './android';
import { checkIosProject } from './ios';
import { inTemporaryFolder, ROOT, runExpo } from './project';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

/** Works on a copy, since prebuild writes android/ and ios/ and may change package.json. */
export function checkNativeProjects(beaconBuild: boolean): Promise<void> {
  return inTemporaryFolder(async (project) => {
    for (const name of PREBUILD_INPUTS)
      cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
    const env = { BEACON_BUILD: beaconBuild ? '1' : '' };
    runExpo('expo', ['prebuild', '--no-install'], project, env);

    const config: ExpoConfig = JSON.parse(
      runExpo('expo', ['config', '--type', 'public', '--json'], project, env),
    );
    assert.equal(config.extra?.beaconBuild, beaconBuild);
    await checkAndroidProject(project, beaconBuild);
    checkIosProject(project);
  });
}
