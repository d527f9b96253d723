import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

function buildNotification(childId) {
  return { request: { identifier: `about-${childId}`, content: { data: { childId } } } };
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('the channel exists before permission is requested', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await notifications.requestPermission('Diary updates')).toBe('granted');
});

test('a notification shows silently while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: false,
  });
});

test('starting delivery registers the background task', async () => {
  await notifications.startDelivery('Diary updates');

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('deliver-notifications', {
    minimumInterval: 15,
  });
});

test('a notification is shown at once on the channel, and carries its child', async () => {
  await notifications.startDelivery('Diary updates');
  const [[channelId]] = Notifications.setNotificationChannelAsync.mock.calls;

  await notifications.showNotification({ id: '1', title: 'Mila', body: 'A feed', childId: 'mila' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '1',
    content: { title: 'Mila', body: 'A feed', data: { childId: 'mila' } },
    trigger: { channelId },
  });
});

test('only the notifications of other children are dismissed', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(
    ['mila', 'leo'].map(buildNotification),
  );

  await notifications.dismissNotifications(['mila']);

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['about-leo']]);
});

test('the tap that launched the app is reported, and cleared for the next start', () => {
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification('mila'),
  });

  notifications.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([['mila']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const onTap = jest.fn();
  notifications.subscribeToTaps(onTap);
  const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

  listener({ notification: buildNotification('leo') });

  expect(onTap.mock.calls).toEqual([['leo']]);
});
