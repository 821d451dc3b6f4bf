import { unwrapResponse } from '@/lib/api/errors';
import type { RuntimeWith } from '@/runtime/types';
import { createPersistedStore } from '@/stores/createPersistedStore';

export type FacePhoto = Awaited<ReturnType<typeof createFacePhoto>>;

/** A customer's own photo in a guide's room. */
export async function createFacePhoto({ services, api, call }: RuntimeWith<'call'>) {
  const prompt = await createPersistedStore(services, 'facePhotoPrompt', { answeredRoomId: null as string | null });

  function getGuideRoom() {
    const { room } = call.store.getState();
    if (!room?.guideCompany) throw new Error('the call is not in a guide’s room');
    return { code: room.code, companyId: room.guideCompany.id };
  }

  return {
    /** The customer is asked once per room, also across reconnects and relaunches. */
    prompt,
    async sharePhoto(jpeg: Uint8Array): Promise<void> {
      const { code, companyId } = getGuideRoom();
      const request = api.deviceClient.PUT('/rooms/{code}/photo', {
        params: { path: { code }, query: { companyId } },
        headers: { 'Content-Type': 'application/octet-stream' },
        // The generated type of a binary body is `string`, so the bytes go in through the serializer.
        body: '',
        bodySerializer: () => jpeg,
      });
      await unwrapResponse(request);
    },
    async withdrawPhoto(): Promise<void> {
      const { code } = getGuideRoom();
      await unwrapResponse(api.deviceClient.DELETE('/rooms/{code}/photo', { params: { path: { code } } }));
    },
  };
}
