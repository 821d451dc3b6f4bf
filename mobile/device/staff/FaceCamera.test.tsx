import '../../../dev/jest/libraryMocks/staff';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import type { PhotoCamera } from '@/services/staff';

import { FAKE_JPEG } from '../../../dev/fakes/staff';
import { FaceCamera } from './FaceCamera';

function writeCacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName);
  file.write(FAKE_JPEG);
  return file;
}

async function renderCamera(saveAsync: () => Promise<{ uri: string }>) {
  const original = writeCacheFile('original.jpg');
  const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync }) }));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize } as never);
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: original.uri } as never);
  const onReady = jest.fn<void, [PhotoCamera]>();
  await render(<FaceCamera onReady={onReady} onError={jest.fn()} />);
  await fireEvent(screen.root!, 'cameraReady', { nativeEvent: {} });
  return { camera: onReady.mock.calls[0][0], original, resize };
}

it('returns the downsized photo and leaves no file', async () => {
  const downsized = writeCacheFile('downsized.jpg');
  const { camera, original, resize } = await renderCamera(async () => ({ uri: downsized.uri }));

  expect([...(await camera.takePhoto())]).toEqual([...FAKE_JPEG]);

  expect(resize).toHaveBeenCalledWith({ width: 384 });
  expect([original.exists, downsized.exists]).toEqual([false, false]);
});

it('deletes the original when downsizing fails', async () => {
  const { camera, original } = await renderCamera(() => Promise.reject(new Error('disk full')));

  await expect(camera.takePhoto()).rejects.toThrow('disk full');

  expect(original.exists).toBe(false);
});
