import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { createURL, openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { t } from '@/translations';
import type { Alerts } from './alerts.types';

const CHANNEL = 'timers';
const ANDROID_12 = 31;
const BUZZES = [0, 500, 250, 500, 250, 500];

// Without a handler, a notification that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});
// A tap leads to the timers and never to a recipe, which may have locked since.
Notifications.addNotificationResponseReceivedListener(() => void openURL(createURL('timers')));

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${applicationId}` });
}

export const alerts: Alerts = {
  async prepare() {
    // Android 13 shows its prompt only once a channel exists.
    const channel =
      Platform.OS === 'android'
        ? await Notifications.setNotificationChannelAsync(CHANNEL, {
            name: t('timers:title'),
            importance: Notifications.AndroidImportance.MAX,
            vibrationPattern: BUZZES,
            audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
          })
        : null;
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted && channel?.importance !== Notifications.AndroidImportance.NONE;
  },
  async schedule({ id, title, body }, time) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS drops the milliseconds, and would ring early.
        date: Math.ceil(time / 1000) * 1000,
        channelId: CHANNEL,
      },
    });
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  // The system shows the notification. This is for the cook who has turned notifications off.
  ring: async () => Vibration.vibrate(BUZZES),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12 ? openExactAlarmSettings : null,
};
