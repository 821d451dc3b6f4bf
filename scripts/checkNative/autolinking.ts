import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../lib/paths';
import { DEV_PHONE_DIRECTORY, MOBILE_DIRECTORY, runCommand } from './commands';

type LinkedModules = Record<string, { platforms: Record<string, Record<string, string>> } | undefined>;

/** A patch that reverses cleanly is one that is applied. */
export async function checkPatches(): Promise<void> {
  const patchPaths = readdirSync(path.join(REPOSITORY_ROOT, 'patches')).map((fileName) => `patches/${fileName}`);
  await runCommand('git', ['apply', '--reverse', '--check', ...patchPaths]);
}

async function listLinkedModules(projectRoot: string, platform: 'ios' | 'android'): Promise<LinkedModules> {
  const args = [require.resolve('expo/bin/autolinking'), 'react-native-config', '--json', '--platform', platform];
  return JSON.parse(await runCommand(process.execPath, args, projectRoot)).dependencies;
}

export async function checkAutolinking(): Promise<void> {
  for (const projectRoot of [MOBILE_DIRECTORY, DEV_PHONE_DIRECTORY]) {
    const ios = await listLinkedModules(projectRoot, 'ios');
    const android = await listLinkedModules(projectRoot, 'android');
    const opusBuildPaths = {
      podspecPath: ios['opus-codec']?.platforms.ios.podspecPath,
      cmakeListsPath: android['opus-codec']?.platforms.android.cmakeListsPath,
      cxxModuleCMakeListsPath: android['opus-codec']?.platforms.android.cxxModuleCMakeListsPath,
    };
    for (const [key, filePath] of Object.entries(opusBuildPaths)) {
      assert(filePath && existsSync(filePath), `${projectRoot}: opus-codec ${key} does not exist: ${filePath}`);
    }
    assert(ios['react-native-audio-api'], `${projectRoot}: react-native-audio-api is not linked on iOS`);
    assert(android['react-native-incall-manager'], `${projectRoot}: incall-manager is not linked on Android`);
    assert(!ios['react-native-incall-manager'], `${projectRoot}: incall-manager is linked on iOS`);
  }
}
