import type { PhotoLibrary } from '@/services/camera';
import type { PermissionStatus } from '@/services/system';

import type { FakePermissions } from './system';

/** Its prompt gets the same answer as the phone's other permission prompts. */
export class FakePhotoLibrary implements PhotoLibrary {
  permission: PermissionStatus = 'undetermined';
  isSaveFailing = false;
  readonly savedUris: string[] = [];

  constructor(private readonly permissions: FakePermissions) {}

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.permission = this.permissions.promptAnswer;
    }
    return this.permission;
  }

  async saveVideo(videoUri: string): Promise<void> {
    if (this.permission !== 'granted' || this.isSaveFailing) throw new Error('Failed to save the asset');
    this.savedUris.push(videoUri);
  }
}
