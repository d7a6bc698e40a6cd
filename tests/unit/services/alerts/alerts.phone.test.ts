jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (_id, channel) => channel),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));
jest.mock('expo-application', () => ({ applicationId: 'example.recipes' }));
jest.mock('expo-linking', () => ({ createURL: path => `recipelibrary://${path}`, openURL: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));

const ALERT = { id: 'eggs', title: 'Time is up', body: 'Eggs' };

function loadOn(OS, Version) {
  jest.resetModules();
  Object.defineProperties(require('react-native').Platform, {
    OS: { value: OS },
    Version: { value: Version },
  });
  return { alerts: require('@/services/alerts/alerts').alerts, system: require('expo-notifications') };
}

test('an alert is scheduled with sound under its timer’s id, never early, and can be withdrawn', async () => {
  const { alerts, system } = loadOn('ios', '18.0');
  await alerts.schedule(ALERT, 1_800_000_000_400);
  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'eggs',
    content: expect.objectContaining({ title: 'Time is up', body: 'Eggs', sound: true }),
    trigger: { type: 'date', date: 1_800_000_001_000, channelId: 'timers' },
  });
  await alerts.cancel('eggs');
  expect(system.cancelScheduledNotificationAsync).toHaveBeenCalledWith('eggs');
});

test('at zero the open app lets the system’s notification through, and adds none', async () => {
  const { alerts, system } = loadOn('ios', '18.0');
  const [{ handleNotification }] = system.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  await alerts.ring(ALERT);
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a tap on a notification opens the timers', () => {
  loadOn('ios', '18.0').system.addNotificationResponseReceivedListener.mock.calls[0][0]();
  expect(require('expo-linking').openURL).toHaveBeenCalledWith('recipelibrary://timers');
});

test('alerts are off when permission is denied, or the Android channel is silenced', async () => {
  const { alerts, system } = loadOn('android', 34);
  expect(await alerts.prepare()).toBe(true);
  system.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await alerts.prepare()).toBe(false);
  system.setNotificationChannelAsync.mockResolvedValueOnce({ importance: system.AndroidImportance.NONE });
  expect(await alerts.prepare()).toBe(false);
});

test('the exact-alarm settings exist from Android 12 only', async () => {
  expect(loadOn('ios', '18.0').alerts.openExactAlarmSettings).toBeNull();
  expect(loadOn('android', 30).alerts.openExactAlarmSettings).toBeNull();
  await loadOn('android', 34).alerts.openExactAlarmSettings();
  expect(require('expo-intent-launcher').startActivityAsync).toHaveBeenCalledWith(
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:example.recipes' },
  );
});
