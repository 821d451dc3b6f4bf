import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { API_HOST, MAPS_API_KEY, MOBILE_DIRECTORY, runExpo, WORK_DIRECTORY } from './commands';
import {
  ANDROID_PERMISSIONS,
  ANDROID_SERVICE_TYPES,
  FORBIDDEN_ANDROID_PERMISSIONS,
  IOS_BACKGROUND_MODES,
  IOS_BONJOUR_SERVICES,
  IOS_INFO_PLIST_VALUES,
  IOS_PERMISSION_KEYS,
} from './requirements';

const PROJECT_ROOT = path.join(WORK_DIRECTORY, 'mobile');

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function assertFileIncludes(relativePath: string, expectedText: string): void {
  assert(readProjectFile(relativePath).includes(expectedText), `${relativePath} lacks ${expectedText}`);
}

function checkIosProject(): void {
  const infoPlist = plist.parse(readProjectFile('ios/Yamabiko/Info.plist'));
  assert.deepEqual([...infoPlist.UIBackgroundModes].sort(), [...IOS_BACKGROUND_MODES].sort());
  for (const [key, expected] of Object.entries(IOS_INFO_PLIST_VALUES)) assert.deepEqual(infoPlist[key], expected, key);
  // The Direct Mode library reads its service type from the first entry.
  assert.deepEqual(infoPlist.NSBonjourServices.slice(0, 2), IOS_BONJOUR_SERVICES);

  // App Review rejects a library's generic text, so the list is exact.
  const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissionKeys.sort(), [...IOS_PERMISSION_KEYS].sort());
  for (const key of permissionKeys) {
    assert.doesNotMatch(infoPlist[key], /PRODUCT_NAME|Expo/, `${key} is not the app's own text: ${infoPlist[key]}`);
    assertFileIncludes('ios/Yamabiko/Supporting/ja.lproj/InfoPlist.strings', key);
  }

  assertFileIncludes('ios/Yamabiko/Yamabiko.entitlements', `applinks:${API_HOST}`);
  assertFileIncludes('ios/ExpoWidgetsTarget/index.swift', 'WidgetLiveActivity()');
  assertFileIncludes('ios/Podfile', "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'");
  const [{ podspec }] = JSON.parse(JSON.parse(readProjectFile('ios/Podfile.properties.json'))['apple.extraPods']);
  assert(existsSync(path.join(PROJECT_ROOT, 'ios', podspec)), `the libopus podspec does not exist: ${podspec}`);
}

async function checkAndroidProject(): Promise<void> {
  const { Manifest } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(PROJECT_ROOT, 'android/app/src/main/AndroidManifest.xml'),
  );

  const permissions = manifest.manifest['uses-permission']?.filter(({ $ }) => $['tools:node'] !== 'remove');
  const isDeclared = (name: string) => permissions?.some(({ $ }) => $['android:name'] === `android.permission.${name}`);
  for (const name of ANDROID_PERMISSIONS) assert(isDeclared(name), `the manifest lacks the permission ${name}`);
  for (const name of FORBIDDEN_ANDROID_PERMISSIONS) assert(!isDeclared(name), `the manifest declares ${name}`);
  assert.equal(Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'), MAPS_API_KEY);

  const services = Manifest.getMainApplicationOrThrow(manifest).service ?? [];
  for (const [name, expectedTypes] of Object.entries(ANDROID_SERVICE_TYPES)) {
    const service = services.find(({ $ }) => $['android:name'] === name);
    assert.equal(service?.$['android:foregroundServiceType'], expectedTypes, `foreground service types of ${name}`);
  }

  const linkFilter = Manifest.getMainActivityOrThrow(manifest)['intent-filter']?.find(
    ({ $ }) => $?.['android:autoVerify'] === 'true',
  );
  assert.deepEqual(
    { ...linkFilter?.data?.[0].$ },
    { 'android:scheme': 'https', 'android:host': API_HOST, 'android:pathPrefix': '/r/' },
  );

  assertFileIncludes('android/gradle.properties', 'disableAudioapiStaticExternalLibs=true');
  assertFileIncludes('android/app/src/main/res/drawable/notification_icon.xml', '<vector');
}

/** Prebuilds a copy, which leaves a developer's own ios/ and android/ directories alone. */
export async function checkNativeProjects(): Promise<void> {
  const excludedPaths = ['ios', 'android', 'node_modules', '.expo'].map((name) => path.join(MOBILE_DIRECTORY, name));
  cpSync(MOBILE_DIRECTORY, PROJECT_ROOT, { recursive: true, filter: (source) => !excludedPaths.includes(source) });
  await runExpo(['prebuild', '--no-install'], PROJECT_ROOT);
  checkIosProject();
  await checkAndroidProject();
}
