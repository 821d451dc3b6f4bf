import { base64 } from '@scure/base';
import createClient from 'openapi-fetch';
import { createStore, type StoreApi } from 'zustand';

import { hasErrorCode, UNREACHABLE_CODE, unwrapResponse } from '@/lib/api/errors';
import type { paths } from '@/lib/api/schema.gen';
import { runWithTimeout } from '@/lib/api/timeout';
import type { RuntimeWith } from '@/runtime/types';

import type { GuideClient } from './guideClient';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const RETRY_DELAY_MS = 10_000;

/** Data URIs by `Member.photoUrl`. */
export type CustomerPhotos = StoreApi<Record<string, string | undefined>>;

export function encodeJpegUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${base64.encode(jpeg)}`;
}

/**
 * Downloads each customer's photo as soon as it is shared, so that the guide has it after signal is lost.
 * Photos stay in memory only, and are dropped when the customer leaves or withdraws, or the guide signs out.
 */
export function createCustomerPhotos({ services, call }: RuntimeWith<'call'>, guide: GuideClient): CustomerPhotos {
  const photos: CustomerPhotos = createStore(() => ({}));
  // The shared clients read every response as text.
  const binaryClient = createClient<paths>({ baseUrl: services.network.apiUrl, fetch: services.network.fetch });
  /** Downloading, or waiting for a retry. */
  const requestedUrls = new Set<string>();

  function listSharedUrls(): string[] {
    const { members } = call.store.getState();
    const isGuide = guide.store.getState().session !== null && members.some(({ isSelf, isHost }) => isSelf && isHost);
    return isGuide ? members.flatMap(({ photoUrl, isSelf }) => (photoUrl && !isSelf ? [photoUrl] : [])) : [];
  }

  async function fetchJpeg(photoUrl: string): Promise<Uint8Array> {
    const params = { path: { id: photoUrl.replace('/photos/', '') } };
    const body = await guide.sendRequest((headers) =>
      unwrapResponse(
        runWithTimeout(services.clock, DOWNLOAD_TIMEOUT_MS, (signal) =>
          binaryClient.GET('/photos/{id}', { params, headers, signal, parseAs: 'arrayBuffer' }),
        ),
      ),
    );
    return new Uint8Array(body);
  }

  async function downloadPhoto(photoUrl: string): Promise<void> {
    function allowDownload(): void {
      requestedUrls.delete(photoUrl);
      syncPhotos();
    }

    requestedUrls.add(photoUrl);
    try {
      const jpeg = await fetchJpeg(photoUrl);
      photos.setState({ [photoUrl]: encodeJpegUri(jpeg) });
      allowDownload();
    } catch (error) {
      // The room can list a photo before its node has saved the link that the download is checked against.
      const isTransient = hasErrorCode(error, UNREACHABLE_CODE) || hasErrorCode(error, 'photo_not_found');
      if (!isTransient) services.logError('downloading a face photo', error);
      call.scheduler.setTimeout(allowDownload, RETRY_DELAY_MS);
    }
  }

  function syncPhotos(): void {
    const sharedUrls = listSharedUrls();
    const entries = Object.entries(photos.getState());
    const keptEntries = entries.filter(([photoUrl]) => sharedUrls.includes(photoUrl));
    if (keptEntries.length < entries.length) photos.setState(Object.fromEntries(keptEntries), true);
    for (const photoUrl of sharedUrls) {
      if (!photos.getState()[photoUrl] && !requestedUrls.has(photoUrl)) void downloadPhoto(photoUrl);
    }
  }

  call.store.subscribe(syncPhotos);
  guide.store.subscribe(syncPhotos);
  return photos;
}
