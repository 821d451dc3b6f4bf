import type { RecordingFiles } from '@/services/camera';

const DIRECTORY_URI = 'file:///recordings/';
const CAMERA_CACHE_URI = 'file:///cache/Camera/';

/** A disk in memory, with a capacity. */
export class FakeRecordingFiles implements RecordingFiles {
  readonly cameraVideoExtension = 'mp4';
  capacityByteCount = 64_000_000_000;
  readonly bytesByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  private temporaryFileCount = 0;

  getUri(fileName: string): string {
    return DIRECTORY_URI + fileName;
  }

  getByteCount(fileName: string): number {
    return this.readBytes(fileName).length;
  }

  /** Returns no bytes for a missing file. */
  readBytes(fileName: string): Uint8Array<ArrayBuffer> {
    return this.bytesByUri.get(DIRECTORY_URI + fileName) ?? new Uint8Array(0);
  }

  writeBytes(fileName: string, offset: number, bytes: Uint8Array): void {
    const previous = this.readBytes(fileName);
    if (offset > previous.length) throw new RangeError(`offset ${offset} is past the end of ${fileName}`);
    const next = new Uint8Array(Math.max(previous.length, offset + bytes.length));
    if (next.length - previous.length > this.getFreeByteCount()) throw new Error('No space left on device');
    next.set(previous);
    next.set(bytes, offset);
    this.bytesByUri.set(DIRECTORY_URI + fileName, next);
  }

  async importFile(temporaryUri: string, fileName: string): Promise<void> {
    const bytes = this.bytesByUri.get(temporaryUri);
    if (!bytes) throw new Error(`${temporaryUri} does not exist`);
    this.bytesByUri.delete(temporaryUri);
    this.bytesByUri.set(DIRECTORY_URI + fileName, bytes);
  }

  deleteFile(fileName: string): void {
    this.bytesByUri.delete(DIRECTORY_URI + fileName);
  }

  getFreeByteCount(): number {
    const usedByteCount = [...this.bytesByUri.values()].reduce((sum, bytes) => sum + bytes.length, 0);
    return Math.max(0, this.capacityByteCount - usedByteCount);
  }

  findAbandonedVideoUri(): string | null {
    return [...this.bytesByUri.keys()].findLast((uri) => uri.startsWith(CAMERA_CACHE_URI)) ?? null;
  }

  /** Stores the output of the camera or the editor, and returns its URI. */
  writeTemporaryFile(bytes: Uint8Array<ArrayBuffer>, author: 'camera' | 'editor'): string {
    const uri = `${author === 'camera' ? CAMERA_CACHE_URI : 'file:///cache/'}${++this.temporaryFileCount}`;
    this.bytesByUri.set(uri, bytes);
    return uri;
  }
}
