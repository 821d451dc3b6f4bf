import { FFMPEG_KIT_VERSION, listComponentNotices } from './componentNotices';
import { readInstalledFile } from './licenseText';

it('describes the FFmpeg package that Android links', () => {
  const properties = readInstalledFile('react-native-video-trim/android/gradle.properties').split('\n');

  expect(properties).toEqual(
    expect.arrayContaining(['VideoTrim_ffmpeg_package=min', `VideoTrim_ffmpeg_version=${FFMPEG_KIT_VERSION}`]),
  );
});

it('describes the FFmpeg package that iOS links', () => {
  const podspec = readInstalledFile('react-native-video-trim/VideoTrim.podspec');

  expect(podspec).toContain(`|| 'min'}", ENV['FFMPEGKIT_PACKAGE_VERSION'] || '~> ${FFMPEG_KIT_VERSION}'`);
});

it('gives FFmpeg the texts of the LGPL and of the GPL that it incorporates', () => {
  const notice = listComponentNotices().find(({ name }) => name === 'FFmpeg');

  expect(notice?.paragraphs).toEqual(
    expect.arrayContaining([
      'GNU LESSER GENERAL PUBLIC LICENSE Version 3, 29 June 2007',
      'GNU GENERAL PUBLIC LICENSE Version 3, 29 June 2007',
    ]),
  );
});

it('has a copyright notice in every licence that requires one', () => {
  const incompleteNotices = listComponentNotices()
    .filter(({ spdxId }) => spdxId !== 'Apache-2.0')
    .filter(({ paragraphs }) => !paragraphs.some((paragraph) => paragraph.startsWith('Copyright')));

  expect(incompleteNotices).toEqual([]);
});
