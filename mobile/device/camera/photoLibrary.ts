import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '@/services/camera';

import { enqueuePrompt, toPermissionStatus } from '../permissions';

const IS_WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  getPermission: () => getPermissionsAsync(IS_WRITE_ONLY).then(toPermissionStatus),
  requestPermission: () => enqueuePrompt(() => requestPermissionsAsync(IS_WRITE_ONLY)).then(toPermissionStatus),
  async saveVideo(videoUri) {
    await Asset.create(videoUri);
  },
};
