import { mkdirSync, rmSync } from 'node:fs';

import { checkAutolinking, checkCameraIsBuiltFromSource, checkExpoModuleNotices, checkPatches } from './autolinking';
import { checkDevelopmentBundle, checkProductionBundles } from './bundles';
import { checkCodec } from './codec';
import { WORK_DIRECTORY } from './commands';
import { checkNativeProjects } from './nativeProjects';

type Check = [description: string, assertCheck: () => Promise<void>];

const checks: Check[] = [
  ['The library patches are applied', checkPatches],
  ['Gradle compiles the patched camera library', checkCameraIsBuiltFromSource],
  ['The C++ Opus codec passes its tests', checkCodec],
  ['Both projects link the native modules', checkAutolinking],
  ['Every linked Expo module has a licence notice', checkExpoModuleNotices],
  ['The iOS and Android projects declare what the app uses', checkNativeProjects],
  ['The production bundles hold nothing from dev/ and fit the size limit', checkProductionBundles],
  ['The development build bundles', checkDevelopmentBundle],
];

async function runCheck([description, assertCheck]: Check): Promise<void> {
  try {
    await assertCheck();
    console.log(`PASS ${description}`);
  } catch (error) {
    console.error(`FAIL ${description}\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

/** The checks share no files, so they run concurrently. */
async function runChecks(): Promise<void> {
  rmSync(WORK_DIRECTORY, { recursive: true, force: true });
  mkdirSync(WORK_DIRECTORY, { recursive: true });
  await Promise.all(checks.map(runCheck));
  if (process.exitCode) console.error(`The generated files are in ${WORK_DIRECTORY}`);
  else rmSync(WORK_DIRECTORY, { recursive: true });
}

void runChecks();
