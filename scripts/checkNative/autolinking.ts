import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../lib/paths';
import { DEV_PHONE_DIRECTORY, MOBILE_DIRECTORY, runCommand } from './commands';
import { assertPackagesHaveNotices } from './notices';

type LinkedModules = Record<string, { platforms: Record<string, Record<string, string>> } | undefined>;

/** A patch that reverses cleanly is one that is applied. */
export async function checkPatches(): Promise<void> {
  const patchPaths = readdirSync(path.join(REPOSITORY_ROOT, 'patches')).map((fileName) => `patches/${fileName}`);
  await runCommand('git', ['apply', '--reverse', '--check', ...patchPaths]);
}

async function runAutolinking<Output>(projectRoot: string, command: string, platform: string): Promise<Output> {
  const args = [require.resolve('expo/bin/autolinking'), command, '--json', '--platform', platform];
  return JSON.parse(await runCommand(process.execPath, args, projectRoot));
}

async function listLinkedModules(projectRoot: string, platform: 'ios' | 'android'): Promise<LinkedModules> {
  return (await runAutolinking<{ dependencies: LinkedModules }>(projectRoot, 'react-native-config', platform))
    .dependencies;
}

/** Gradle ignores the patch of an Expo module that it links prebuilt. */
export async function checkCameraIsBuiltFromSource(): Promise<void> {
  for (const projectRoot of [MOBILE_DIRECTORY, DEV_PHONE_DIRECTORY]) {
    const { configuration } = await runAutolinking<{ configuration?: { buildFromSource: string[] } }>(
      projectRoot,
      'resolve',
      'android',
    );
    assert(configuration?.buildFromSource.includes('expo-camera'), `${projectRoot}: buildFromSource lacks expo-camera`);
  }
}

export async function checkExpoModuleNotices(): Promise<void> {
  for (const platform of ['apple', 'android']) {
    const modules = await runAutolinking<Record<string, { path: string }>>(MOBILE_DIRECTORY, 'search', platform);
    assertPackagesHaveNotices(Object.values(modules).map((module) => module.path));
  }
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
