import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { adaptWebSocket } from '@/lib/webSocket';
import type { Connectivity, Network } from '@/services/network';

function toConnectivity({ type, isConnected }: NetInfoState): Connectivity {
  const isKnownType = type === 'wifi' || type === 'cellular' || type === 'none';
  return { isOnline: isConnected !== false, type: isKnownType ? type : 'other' };
}

export function createNetwork(apiUrl: string): Network {
  // By default NetInfo polls a Google address to test reachability, which the app never reads.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (request) => fetch(request),
    openSocket: (url, listener) => adaptWebSocket(new WebSocket(url), listener),
    subscribeToConnectivity: (listener) => NetInfo.addEventListener((state) => listener(toConnectivity(state))),
  };
}
