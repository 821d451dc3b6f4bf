import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { DEV_PHONE_DIRECTORY, MOBILE_DIRECTORY, runExpo, WORK_DIRECTORY } from './commands';
import { assertPackagesHaveNotices } from './notices';

const MAX_BUNDLE_BYTES = 6_000_000;
const DEV_SOURCE_PATTERN = /^\/dev\/|node_modules\/(libopus-wasm|react-native-web)\//;

/** The Hermes compiler has no build for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

/** For a bundle whose size is not checked. Without bytecode, Expo would spend its time minifying. */
const SOURCE_OPTIONS = ['--no-bytecode', '--no-minify'];

interface Bundle {
  platform: string;
  byteCount: number;
  /** From the repository root, with a leading slash. */
  sourcePaths: string[];
}

async function exportBundles(projectRoot: string, platforms: string[], options: string[]): Promise<Bundle[]> {
  const outputDirectory = path.join(WORK_DIRECTORY, `${path.basename(projectRoot)}-bundles`);
  const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpo(
    ['export', '--source-maps', '--output-dir', outputDirectory, ...platformOptions, ...options],
    projectRoot,
  );

  const readJson = (relativePath: string) => JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
  return platforms.map((platform) => {
    const bundlePath: string = readJson('metadata.json').fileMetadata[platform].bundle;
    return {
      platform,
      byteCount: statSync(path.join(outputDirectory, bundlePath)).size,
      sourcePaths: readJson(`${bundlePath}.map`).sources,
    };
  });
}

export async function checkProductionBundles(): Promise<void> {
  const bundles = await exportBundles(MOBILE_DIRECTORY, ['ios', 'android'], canCompileBytecode ? [] : SOURCE_OPTIONS);
  for (const { platform, byteCount, sourcePaths } of bundles) {
    assert(sourcePaths.includes('/mobile/device/index.ts'), `the ${platform} bundle lacks the device services`);
    const devSourcePaths = sourcePaths.filter((sourcePath) => DEV_SOURCE_PATTERN.test(sourcePath));
    assert(devSourcePaths.length === 0, `the ${platform} bundle contains ${devSourcePaths.join(', ')}`);
    assertPackagesHaveNotices(sourcePaths);
    if (!canCompileBytecode) continue;
    console.log(`     ${platform} Hermes bundle: ${(byteCount / 1e6).toFixed(2)} MB`);
    assert(byteCount <= MAX_BUNDLE_BYTES, `the ${platform} bundle is ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}`);
  }
}

/** Only the entry differs from production, so one platform is enough. */
export async function checkDevelopmentBundle(): Promise<void> {
  const [{ sourcePaths }] = await exportBundles(DEV_PHONE_DIRECTORY, ['android'], SOURCE_OPTIONS);
  assert(sourcePaths.includes('/mobile/device/index.ts'), 'the bundle lacks the device services');
}
