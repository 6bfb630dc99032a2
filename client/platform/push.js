import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PUSH_CHANNEL } from '#domain/push.js';

// Android shows no banner for a push without sound.
const WHILE_IN_FRONT = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };

// Push needs an EAS project, and the library throws in Android's Expo Go, so it is loaded only where it can work.
function loadNotifications() {
  const isPossible = Constants.expoConfig.extra?.eas?.projectId && !(Platform.OS === 'android' && isRunningInExpoGo());
  return isPossible ? require('expo-notifications') : null;
}

// Answers null where push is impossible or the user declines it.
export async function getPushToken() {
  const Notifications = loadNotifications();
  if (!Notifications) return null;
  if (Platform.OS === 'android') {
    const channel = { name: Constants.expoConfig.name, importance: Notifications.AndroidImportance.DEFAULT };
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, channel);
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? (await Notifications.getExpoPushTokenAsync()).data : null;
}

// Asks the phone itself, so it also helps when our server cannot be told. The next getPushToken undoes it.
export const stopPushes = () => loadNotifications()?.unregisterForNotificationsAsync();

// Calls back with the data of a tapped notification, the one that launched the app included.
export function onPushOpened(onOpen) {
  const Notifications = loadNotifications();
  if (!Notifications) return () => {};
  // Without a handler, a push that arrives while the app is in front is never shown.
  Notifications.setNotificationHandler({ handleNotification: async () => WHILE_IN_FRONT });
  const open = (response) => {
    Notifications.clearLastNotificationResponse();
    onOpen(response.notification.request.content.data);
  };
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) open(launchedBy);
  const listener = Notifications.addNotificationResponseReceivedListener(open);
  return () => listener.remove();
}
