import { FakeRecordingFiles } from '../../fakes/FakeRecordingFiles';

const MIME_TYPES: Record<string, string> = { mp4: 'video/mp4', jpg: 'image/jpeg', wav: 'audio/wav' };

/** Files in memory, with blob URLs that the page's media elements can load. A reload empties it. */
export class BrowserRecordingFiles extends FakeRecordingFiles {
  private readonly urlsByBytes = new WeakMap<Uint8Array, string>();

  override getUri(fileName: string): string {
    const bytes = this.readBytes(fileName);
    const type = MIME_TYPES[fileName.slice(fileName.lastIndexOf('.') + 1)];
    const url = this.urlsByBytes.get(bytes) ?? URL.createObjectURL(new Blob([bytes], { type }));
    this.urlsByBytes.set(bytes, url);
    return url;
  }

  async writeTemporaryBlob(blob: Blob, author: 'camera' | 'editor'): Promise<string> {
    return this.writeTemporaryFile(new Uint8Array(await blob.arrayBuffer()), author);
  }
}
