import { AppState } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from 'react-native-notify-kit';

import { createEmitter } from '@/lib/emitter';
import type { LiveStatus, LiveStatusAction } from '@/services/pocket';

import { hasAndroidPermissions } from '../permissions';
import { isLiveStatusAction, statusAppearances } from './statusAppearance';

const NOTIFICATION_ID = 'call';
const { FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK, FOREGROUND_SERVICE_TYPE_MICROPHONE } = AndroidForegroundServiceType;

export function createCallNotification(): LiveStatus {
  const actionEmitter = createEmitter<[LiveStatusAction]>();
  let serviceTypes: AndroidForegroundServiceType[] | null = null;

  function handleEvent({ type, detail }: Event) {
    const actionId = detail.pressAction?.id;
    if (type === EventType.ACTION_PRESS && isLiveStatusAction(actionId)) actionEmitter.emit(actionId);
  }

  // The task stays pending until `stopForegroundService`; React Native keeps timers running meanwhile.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    async showStatus({ microphone, title, detail, actions, channelName }) {
      // A silent channel is hidden from the lock screen by default, so this one has default importance and no sound.
      const channelId = await notifee.createChannel({
        id: 'call',
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        vibration: false,
        badge: false,
      });
      // Android 14 ends the process if the microphone type is taken without the permission or in the background.
      const hasMicrophone = await hasAndroidPermissions(['android.permission.RECORD_AUDIO']);
      if (AppState.currentState === 'active') {
        serviceTypes = [FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK];
        if (hasMicrophone) serviceTypes.push(FOREGROUND_SERVICE_TYPE_MICROPHONE);
      }
      if (!serviceTypes) return;
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title,
        body: detail,
        android: {
          channelId,
          asForegroundService: true,
          foregroundServiceTypes: serviceTypes,
          category: AndroidCategory.CALL,
          visibility: AndroidVisibility.PUBLIC,
          smallIcon: 'notification_icon',
          color: statusAppearances[microphone].color,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          pressAction: { id: 'default' },
          actions: actions.map(({ id, label }) => ({ title: label, pressAction: { id } })),
        },
      });
    },

    async hideStatus() {
      // A service ends with its process, and stopping one that is not running would start it first.
      if (serviceTypes) await notifee.stopForegroundService();
      serviceTypes = null;
      await notifee.cancelNotification(NOTIFICATION_ID);
    },

    subscribeToActions: actionEmitter.subscribe,
  };
}
