import { createStore, type StoreApi } from 'zustand';

import type { Unsubscribe } from '@/lib/emitter';
import type { ResortId } from '@/lib/resortCatalog';
import type { RuntimeWith } from '@/runtime/types';
import { createPersistedStore } from '@/stores/createPersistedStore';

import type { Broadcast } from './types';
import { watchBroadcasts } from './watchBroadcasts';

const MAX_ANNOUNCED_ID_COUNT = 50;

/** The selected resort's live broadcasts, newest first. `broadcasts` is null until the server has answered. */
export type BroadcastFeed = StoreApi<{ broadcasts: Broadcast[] | null; isOffline: boolean }>;

/** Follows the selected resort while the app is in front or announcements are on, and speaks each broadcast once. */
export async function createBroadcastFeed(runtime: RuntimeWith<'call' | 'resorts'>): Promise<BroadcastFeed> {
  const { services, resorts, i18n } = runtime;
  const feed: BroadcastFeed = createStore(() => ({ broadcasts: null as Broadcast[] | null, isOffline: false }));
  const announced = await createPersistedStore(services, 'announcedBroadcasts', { ids: [] as string[] });
  let watchedResortId: ResortId | null = null;
  let stopWatching: Unsubscribe | undefined;

  /** Returns null once the broadcast has ended, which can happen while its announcement waits for silence. */
  function getSpokenText(broadcastId: string): string | null {
    const live = feed.getState().broadcasts?.find(({ id }) => id === broadcastId);
    return live ? `${i18n.t('staff:broadcast.spokenIntro', { venue: live.venueName })} ${live.text}` : null;
  }

  function announceBroadcast({ id }: Broadcast): void {
    const { ids } = announced.getState();
    if (!resorts.preferences.getState().areAnnouncementsOn || ids.includes(id)) return;
    announced.setState({ ids: [...ids, id].slice(-MAX_ANNOUNCED_ID_COUNT) });
    void resorts.announceText(() => getSpokenText(id));
  }

  function updateWatch(): void {
    const isNeeded = services.appState.isForeground() || resorts.preferences.getState().areAnnouncementsOn;
    const resortId = isNeeded ? resorts.selection.getState().resortId : null;
    if (resortId === watchedResortId) return;
    watchedResortId = resortId;
    stopWatching?.();
    stopWatching = undefined;
    feed.setState(feed.getInitialState());
    if (resortId === null) return;
    stopWatching = watchBroadcasts(runtime, resortId, {
      onChange(broadcasts) {
        feed.setState({ broadcasts, isOffline: false });
        broadcasts.forEach(announceBroadcast);
      },
      onOffline: () => feed.setState({ isOffline: true }),
    });
  }

  resorts.selection.subscribe(updateWatch);
  resorts.preferences.subscribe(updateWatch);
  services.appState.subscribeToForeground(updateWatch);
  updateWatch();
  return feed;
}
