import { type BroadcastFeed, createBroadcastFeed } from '@/staff/broadcastFeed';
import { createCustomerPhotos, type CustomerPhotos } from '@/staff/customerPhotos';
import { createFacePhoto, type FacePhoto } from '@/staff/facePhoto';
import { createGuideAccount, type GuideAccount } from '@/staff/guideAccount';
import { createMcAccount, type McAccount } from '@/staff/mcAccount';

import type { RuntimeWith } from './types';

export interface StaffRuntime {
  guide: GuideAccount;
  customerPhotos: CustomerPhotos;
  facePhoto: FacePhoto;
  mc: McAccount;
  broadcastFeed: BroadcastFeed;
}

export async function createStaffRuntime(runtime: RuntimeWith<'call' | 'resorts'>): Promise<StaffRuntime> {
  const [guide, facePhoto, mc, broadcastFeed] = await Promise.all([
    createGuideAccount(runtime),
    createFacePhoto(runtime),
    createMcAccount(runtime),
    createBroadcastFeed(runtime),
  ]);
  return { guide, customerPhotos: createCustomerPhotos(runtime, guide), facePhoto, mc, broadcastFeed };
}
