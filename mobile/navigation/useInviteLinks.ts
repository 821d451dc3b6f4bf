import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { parseInviteLink } from '@/lib/roomCode';
import { useRuntime } from '@/runtime/RuntimeContext';

import type { RootRouteParams } from './routes';

/** Opens an invite link on Join room. A link that arrives during onboarding waits until `canNavigate`. */
export function useInviteLinks(navigation: NavigationContainerRef<RootRouteParams>, canNavigate: boolean): void {
  const { call, services } = useRuntime();
  // An object, so that opening the same link twice is two changes.
  const [invite, setInvite] = useState<{ code: string } | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const code = url && parseInviteLink(services.network.apiUrl, url);
      if (code) setInvite({ code });
    }
    services.links
      .getInitialUrl()
      .then(receiveUrl, (error: unknown) => services.logError('reading the launch URL', error));
    return services.links.subscribeToUrls(receiveUrl);
  }, [services]);

  useEffect(() => {
    if (!invite || !canNavigate) return;
    const isCurrentRoom = call.store.getState().room?.code === invite.code;
    const route = isCurrentRoom ? { name: 'Call' } : { name: 'JoinRoom', params: invite };
    navigation.resetRoot({ index: 1, routes: [{ name: 'Tabs' }, route] });
  }, [invite, canNavigate, call, navigation]);
}
