import { execFile } from 'node:child_process';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../lib/paths';

/** Inside the repository, so that a project copied here resolves the installed packages. */
export const WORK_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/check-native');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_ROOT, 'mobile');
export const DEV_PHONE_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/phone');
export const API_HOST = 'calls.example.com';
export const MAPS_API_KEY = 'check-native-key';

const BUILD_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_GIT_STATUS: '1',
  EXPO_PUBLIC_API_URL: `https://${API_HOST}`,
  GOOGLE_MAPS_IOS_API_KEY: MAPS_API_KEY,
  GOOGLE_MAPS_ANDROID_API_KEY: MAPS_API_KEY,
};

/** Returns the standard output. The error of a failed command carries all of its output. */
export function runCommand(command: string, args: string[], workingDirectory = REPOSITORY_ROOT): Promise<string> {
  const options = { cwd: workingDirectory, env: { ...process.env, ...BUILD_ENVIRONMENT }, maxBuffer: Infinity };
  return new Promise((resolve, reject) => {
    execFile(command, args, options, (error, stdout) => {
      if (error) reject(new Error(`${error.message}\n${stdout}`));
      else resolve(stdout);
    });
  });
}

export function runExpo(args: string[], projectRoot: string): Promise<string> {
  return runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...args], projectRoot);
}
