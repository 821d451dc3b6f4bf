import '../../../dev/jest/libraryMocks/camera';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { useVideoPlayer } from 'expo-video';
import { cleanFiles, isValidFile, mixAudio } from 'react-native-video-trim';

import type { VideoCamera } from '@/services/camera';

import { createDeviceCameraServices } from '.';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { CameraPreview, VideoPlayer, recordingFiles, videoEditor, photoLibrary, shareVideo } =
  createDeviceCameraServices();

describe('CameraPreview', () => {
  async function renderPreview() {
    const onReady = jest.fn<void, [VideoCamera]>();
    const onError = jest.fn();
    await render(<CameraPreview lens="front" onReady={onReady} onError={onError} />);
    return { onReady, onError, nativeView: screen.root! };
  }

  test('mounts the native view muted and in video mode', async () => {
    const { nativeView } = await renderPreview();
    expect(nativeView.props).toMatchObject({ mute: true, mode: 'video', facing: 'front' });
  });

  test('records H.264 once the native view is ready', async () => {
    const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync').mockResolvedValue({ uri: 'file:///a.mov' });
    const { onReady, nativeView } = await renderPreview();
    await fireEvent(nativeView, 'cameraReady', { nativeEvent: {} });

    await expect(onReady.mock.calls[0][0].recordVideo()).resolves.toBe('file:///a.mov');
    expect(recordAsync).toHaveBeenCalledWith({ codec: 'avc1' });
  });

  test('reports a mount error', async () => {
    const { onError, nativeView } = await renderPreview();
    await fireEvent(nativeView, 'mountError', { nativeEvent: { message: 'Camera could not be started' } });
    expect(onError).toHaveBeenCalledWith(new Error('Camera could not be started'));
  });
});

describe('VideoPlayer', () => {
  async function renderPlayer() {
    const player = Object.assign(new EventEmitter<{ statusChange(event: object): void }>(), { play: jest.fn() });
    jest.mocked(useVideoPlayer).mockImplementationOnce((_source, setUpPlayer) => {
      setUpPlayer?.(player as never);
      return player as never;
    });
    const onError = jest.fn();
    await render(<VideoPlayer uri="file:///clip.mp4" onError={onError} />);
    return { player, onError };
  }

  test('plays the clip at once', async () => {
    const { player } = await renderPlayer();
    expect(useVideoPlayer).toHaveBeenLastCalledWith('file:///clip.mp4', expect.any(Function));
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test('reports only the error status', async () => {
    const { player, onError } = await renderPlayer();
    await act(() => player.emit('statusChange', { status: 'loading' }));
    await act(() => player.emit('statusChange', { status: 'error', error: { message: 'Cannot Open' } }));
    expect(onError.mock.calls).toEqual([[new Error('Cannot Open')]]);
  });
});

test('shareVideo passes the file to the share sheet', async () => {
  await shareVideo('file:///clip.mp4');
  expect(shareAsync).toHaveBeenCalledWith('file:///clip.mp4');
});

describe('recordingFiles, on the mock file system of expo-file-system', () => {
  function writeCameraFile(fileName: string): File {
    const file = new File(Paths.cache, 'Camera', fileName);
    file.create({ intermediates: true });
    file.write(Uint8Array.of(1, 2, 3));
    return file;
  }

  afterEach(() => {
    const directories = [new Directory(Paths.cache, 'Camera'), new Directory(Paths.document, 'recordings')];
    directories.filter(({ exists }) => exists).forEach((directory) => directory.delete());
  });

  test('bytes are appended and overwritten in place', () => {
    recordingFiles.writeBytes('a.wav', 0, Uint8Array.of(0, 0));
    recordingFiles.writeBytes('a.wav', 2, Uint8Array.of(3, 4));
    recordingFiles.writeBytes('a.wav', 0, Uint8Array.of(1));
    expect([...new File(recordingFiles.getUri('a.wav')).bytesSync()]).toEqual([1, 0, 3, 4]);
  });

  test('a missing file has no bytes, also after it is deleted again', () => {
    recordingFiles.deleteFile('missing.mp4');
    expect(recordingFiles.getByteCount('missing.mp4')).toBe(0);
  });

  test('an imported video is no longer abandoned', async () => {
    await recordingFiles.importFile(writeCameraFile('a.mov').uri, 'clip.mov');
    expect(recordingFiles.getByteCount('clip.mov')).toBe(3);
    expect(recordingFiles.findAbandonedVideoUri()).toBeNull();
  });

  test('the abandoned video is the newest video, not a photo', () => {
    writeCameraFile('older.mov');
    const newest = writeCameraFile('newer.mov');
    writeCameraFile('photo.jpg');
    expect(recordingFiles.findAbandonedVideoUri()).toBe(newest.uri);
  });
});

describe('videoEditor', () => {
  test.each([
    ['Android', '/data/user/0/app/cache/trimmedVideo_1.mp4', 'file:///data/user/0/app/cache/trimmedVideo_1.mp4'],
    ['iOS', 'file:///var/Caches/trimmedVideo_mixed_1.mp4', 'file:///var/Caches/trimmedVideo_mixed_1.mp4'],
  ])('the output path of %s becomes a file URI', async (_platform, outputPath, expected) => {
    jest.mocked(mixAudio).mockResolvedValue({ outputPath, duration: 2000 });
    await expect(videoEditor.addAudioTrack('file:///a.mov', 'file:///a.wav')).resolves.toBe(expected);
  });

  test('a failed mix removes its partial output', async () => {
    jest.mocked(mixAudio).mockRejectedValue(new Error('Mix audio failed: rc 1'));
    await expect(videoEditor.addAudioTrack('file:///a.mov', 'file:///a.wav')).rejects.toThrow('rc 1');
    expect(cleanFiles).toHaveBeenCalled();
  });

  test.each([
    [{ isValid: true, fileType: 'video', duration: 2140 }, 2140],
    [{ isValid: true, fileType: 'video', duration: -1 }, null],
    [{ isValid: false, fileType: 'unknown', duration: -1 }, null],
  ])('the validation result %j has the duration %p', async (result, expected) => {
    jest.mocked(isValidFile).mockResolvedValue(result);
    await expect(videoEditor.readDurationMs('file:///a.mov')).resolves.toBe(expected);
  });
});

describe('photoLibrary', () => {
  test('asks for add-only access, and reports a final refusal as blocked', async () => {
    const response = {
      status: 'denied',
      granted: false,
      canAskAgain: false,
      expires: 'never',
      accessPrivileges: 'none',
    };
    jest.mocked(requestPermissionsAsync).mockResolvedValue(response as never);
    await expect(photoLibrary.requestPermission()).resolves.toBe('blocked');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  test('saves a video as a new asset', async () => {
    await photoLibrary.saveVideo('file:///clip.mp4');
    expect(Asset.create).toHaveBeenCalledWith('file:///clip.mp4');
  });
});
