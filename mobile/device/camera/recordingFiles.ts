import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { RecordingFiles } from '@/services/camera';

const CAMERA_VIDEO_EXTENSION = Platform.OS === 'ios' ? 'mov' : 'mp4';

function getFile(fileName: string): File {
  return new File(Paths.document, 'recordings', fileName);
}

export const recordingFiles: RecordingFiles = {
  cameraVideoExtension: CAMERA_VIDEO_EXTENSION,
  getUri: (fileName) => getFile(fileName).uri,
  getFreeByteCount: () => Paths.availableDiskSpace,

  getByteCount(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.size : 0;
  },

  writeBytes(fileName, offset, bytes) {
    const file = getFile(fileName);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(FileMode.ReadWrite);
    try {
      handle.offset = offset;
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  async importFile(temporaryUri, fileName) {
    const file = getFile(fileName);
    file.parentDirectory.create({ idempotent: true });
    await new File(temporaryUri).move(file, { overwrite: true });
  },

  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  findAbandonedVideoUri() {
    // expo-camera reports no URI for a recording that fails, but leaves its file here, beside its photos.
    const directory = new Directory(Paths.cache, 'Camera');
    const videos = (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .filter((file) => file.extension === `.${CAMERA_VIDEO_EXTENSION}`)
      .sort((first, second) => (second.lastModified ?? 0) - (first.lastModified ?? 0));
    return videos.at(0)?.uri ?? null;
  },
};
