import { type BroadcastFeed, createBroadcastFeed } from '@/staff/broadcastFeed';
import { createCustomerPhotos, type CustomerPhotos } from '@/staff/customerPhotos';
import { createFacePhoto, type FacePhoto } from '@/staff/facePhoto';
import { createGuideClient, type GuideClient } from '@/staff/guideClient';
import { createMcClient, type McClient } from '@/staff/mcClient';

import type { RuntimeWith } from './types';

export interface StaffRuntime {
  guide: GuideClient;
  customerPhotos: CustomerPhotos;
  facePhoto: FacePhoto;
  mc: McClient;
  broadcastFeed: BroadcastFeed;
}

export async function createStaffRuntime(runtime: RuntimeWith<'call' | 'resorts'>): Promise<StaffRuntime> {
  const [guide, facePhoto, mc, broadcastFeed] = await Promise.all([
    createGuideClient(runtime),
    createFacePhoto(runtime),
    createMcClient(runtime),
    createBroadcastFeed(runtime),
  ]);
  return { guide, customerPhotos: createCustomerPhotos(runtime, guide), facePhoto, mc, broadcastFeed };
}
