import { Platform } from 'react-native';
import notifee, { AndroidImportance, TriggerType } from 'react-native-notify-kit';

import type { ReopenNotice } from '@/services/pocket';

import { requestAndroidPermissions } from '../permissions';

const NOTIFICATION_ID = 'reopen';

export const reopenNotice: ReopenNotice = {
  async requestPermission() {
    if (Platform.OS === 'ios') await notifee.requestPermission({ alert: true, sound: true, badge: false });
    else if (Number(Platform.Version) >= 33) await requestAndroidPermissions(['android.permission.POST_NOTIFICATIONS']);
  },

  async showNotice({ title, message, channelName }, delayMs) {
    await notifee.cancelNotification(NOTIFICATION_ID);
    await notifee.createChannel({
      id: 'reopen',
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    const notification = {
      id: NOTIFICATION_ID,
      title,
      body: message,
      ios: { sound: 'default' },
      android: { channelId: 'reopen', smallIcon: 'notification_icon', pressAction: { id: 'default' } },
    };
    await (delayMs === 0
      ? notifee.displayNotification(notification)
      : notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.now() + delayMs,
        }));
  },

  hideNotice: () => notifee.cancelNotification(NOTIFICATION_ID),
};
