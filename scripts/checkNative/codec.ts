import path from 'node:path';

import { MOBILE_DIRECTORY, runCommand, WORK_DIRECTORY } from './commands';

/** Needs a C++20 compiler, pkg-config and libopus with its headers. */
export async function checkCodec(): Promise<void> {
  const executablePath = path.join(WORK_DIRECTORY, 'codec-test');
  const opusFlags = (await runCommand('pkg-config', ['--cflags', '--libs', 'opus'])).trim().split(/\s+/);
  const sourcePaths = ['cpp/VoiceCodec.cpp', 'test/VoiceCodecTest.cpp'];
  await runCommand(
    'c++',
    ['-std=c++20', '-Wall', '-Werror', '-Icpp', ...sourcePaths, ...opusFlags, '-o', executablePath],
    path.join(MOBILE_DIRECTORY, 'modules/opus-codec'),
  );
  await runCommand(executablePath, []);
}
