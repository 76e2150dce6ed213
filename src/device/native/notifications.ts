import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../notifications';
import { expoPermission } from './permission';

const CHANNEL_ID = 'device-health';

export const notifications: Notifications = {
  permission: expoPermission(ExpoNotifications.getPermissionsAsync, () =>
    ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true } }),
  ),
  async show({ title, body, channelName }) {
    // Without a handler, a notification is dropped while the app is in front.
    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const android = Platform.OS === 'android';
    if (android) {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: ExpoNotifications.AndroidImportance.DEFAULT,
      });
    }
    await ExpoNotifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: android ? { channelId: CHANNEL_ID } : null,
    });
  },
};
