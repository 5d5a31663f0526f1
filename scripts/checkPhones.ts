import { messageOf } from '../utils/errors';
import { checkBundles } from './phones/bundles';
import { checkPatches } from './phones/patches';
import { checkNativeProjects } from './phones/prebuild';
import { checkNativeSyntax } from './phones/syntax';

/** What can be checked of the phone builds without compiling them. */
const CHECKS: [name: string, check: () => void | Promise<void>][] = [
  ['Patches are applied', checkPatches],
  ['The Kotlin, the Swift and the patched Java parse', checkNativeSyntax],
  ['Native projects, standard build', () => checkNativeProjects(false)],
  ['Native projects, beacon build', () => checkNativeProjects(true)],
  ['Android and iOS bundles', checkBundles],
];

async function main(): Promise<void> {
  for (const [name, check] of CHECKS) {
    try {
      await check();
      console.log(`ok: ${name}`);
    } catch (error) {
      console.error(`FAILED: ${name}\n${messageOf(error)}`);
      process.exitCode = 1;
    }
  }
}

void main();
