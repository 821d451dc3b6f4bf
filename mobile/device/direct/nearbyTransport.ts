import * as Nearby from 'expo-nearby-connections';
import { type Permission, Platform } from 'react-native';

import { createTaskQueue } from '@/lib/taskQueue';
import type { PeerTransport } from '@/services/direct';

import { requestAndroidPermissions } from '../permissions';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;

/** Nearby Connections scans with Bluetooth and Wi-Fi, which Android ties to the location permission too. */
function listAndroidPermissions(apiLevel: number): Permission[] {
  const names: Permission[] = ['android.permission.ACCESS_COARSE_LOCATION', 'android.permission.ACCESS_FINE_LOCATION'];
  if (apiLevel >= ANDROID_12_API_LEVEL) {
    names.push(
      'android.permission.BLUETOOTH_ADVERTISE',
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.BLUETOOTH_SCAN',
    );
  }
  if (apiLevel >= ANDROID_13_API_LEVEL) names.push('android.permission.NEARBY_WIFI_DEVICES');
  return names;
}

/** On iOS `disconnect` keeps the lists of found and inviting peers, which only the other two calls clear. */
async function stopEverything(): Promise<void> {
  await Nearby.stopAdvertise();
  await Nearby.stopDiscovery();
  await Nearby.disconnect();
}

/** Multipeer Connectivity on iOS, and Google's Nearby Connections on Android. */
export function createNearbyTransport(): PeerTransport {
  // Android refuses a start that overlaps the previous role.
  const enqueueRoleChange = createTaskQueue();

  return {
    // Always true on iOS.
    isSupported: Nearby.isPlayServicesAvailable,

    async requestPermission() {
      // iOS asks for the local network on first use, and has no call that reports the answer.
      if (Platform.OS !== 'android') return 'granted';
      return (await requestAndroidPermissions(listAndroidPermissions(Platform.Version))) ? 'granted' : 'denied';
    },

    startRole: (role, name) =>
      enqueueRoleChange(async () => {
        await stopEverything();
        const start = role === 'hub' ? Nearby.startAdvertise : Nearby.startDiscovery;
        await start(name, Nearby.Strategy.P2P_STAR);
      }),
    stopRole: () => enqueueRoleChange(stopEverything),

    async requestLink(peerId) {
      await Nearby.requestConnection(peerId);
      // Scanning takes radio time from the link on Android. On iOS the browser must outlive its invitation.
      if (Platform.OS === 'android') await Nearby.stopDiscovery();
    },
    answerInvitation: (peerId, isAccepted) =>
      isAccepted ? Nearby.acceptConnection(peerId) : Nearby.rejectConnection(peerId),
    sendText: Nearby.sendText,

    subscribeToEvents(listener) {
      const subscriptions = [
        Nearby.onPeerFound(({ peerId, name }) => listener({ type: 'found', peerId, name })),
        Nearby.onInvitationReceived(({ peerId, name }) => listener({ type: 'invited', peerId, name })),
        Nearby.onConnected(({ peerId }) => listener({ type: 'connected', peerId })),
        Nearby.onDisconnected(({ peerId }) => listener({ type: 'disconnected', peerId })),
        Nearby.onTextReceived(({ peerId, text }) => listener({ type: 'text', peerId, text })),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
