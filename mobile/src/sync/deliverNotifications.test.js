import { createTestAdapters } from '../../test/adapters';
import { deliverNotifications } from './deliverNotifications';

const STORED_NOTIFICATIONS = [
  { id: '1', childId: 'mila', title: 'Mila', body: 'A feed was logged.' },
  { id: '2', childId: 'leo', title: 'Leo', body: 'A sleep was logged.' },
  { id: '3', childId: 'mila', title: 'Mila', body: 'Medicine was logged.' },
];

function setUpDelivery() {
  const api = { get: async () => ({ data: STORED_NOTIFICATIONS }), post: jest.fn() };
  return { api, notifications: createTestAdapters().notifications };
}

test('missed notifications become one for each child, newest line first', async () => {
  const { api, notifications } = setUpDelivery();

  await deliverNotifications(api, notifications);

  expect(notifications.showNotification.mock.calls.flat()).toEqual([
    { id: '3', childId: 'mila', title: 'Mila', body: 'Medicine was logged.\nA feed was logged.' },
    STORED_NOTIFICATIONS[1],
  ]);
});

test('nothing is acknowledged when showing fails', async () => {
  const { api, notifications } = setUpDelivery();
  notifications.showNotification.mockRejectedValue(new Error('Scheduling failed.'));

  await expect(deliverNotifications(api, notifications)).rejects.toThrow('Scheduling failed.');

  expect(api.post).not.toHaveBeenCalled();
});

test('without permission, notifications are acknowledged and not shown', async () => {
  const { api, notifications } = setUpDelivery();
  notifications.getPermission.mockResolvedValue('denied');

  await deliverNotifications(api, notifications);

  expect(notifications.showNotification).not.toHaveBeenCalled();
  expect(api.post).toHaveBeenCalledWith('/me/notifications/acknowledge', { ids: ['1', '2', '3'] });
});
