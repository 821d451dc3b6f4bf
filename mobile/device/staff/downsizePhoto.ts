import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A 3:4 portrait of this width is 512 pixels tall, the most that the server keeps. */
const PHOTO_WIDTH = 384;
const JPEG_QUALITY = 0.8;

/** Returns the photo at `uri` as a small upright JPEG. Deletes that file and its own, also after a failure. */
export async function downsizePhoto(uri: string): Promise<Uint8Array> {
  const files = [new File(uri)];
  try {
    const image = await ImageManipulator.manipulate(uri).resize({ width: PHOTO_WIDTH }).renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const savedFile = new File(saved.uri);
    files.push(savedFile);
    return await savedFile.bytes();
  } finally {
    for (const file of files) file.delete();
  }
}
