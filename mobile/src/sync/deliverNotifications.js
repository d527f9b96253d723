const MAX_LINE_COUNT = 4;

/** Notifications that piled up while the app was closed become one for each child. */
function combineByChild(storedNotifications) {
  const childIds = new Set(storedNotifications.map(({ childId }) => childId));
  return [...childIds].map((childId) => {
    const group = storedNotifications.filter((notification) => notification.childId === childId);
    const lines = group.slice(-MAX_LINE_COUNT).map(({ body }) => body);
    const { id, title } = group.at(-1);
    return { id, title, body: lines.reverse().join('\n'), childId };
  });
}

/**
 * Shows the notifications that the server holds for this device. They are acknowledged only once
 * shown, so an interrupted run loses none.
 *
 * @param {import('axios').AxiosInstance} api
 * @param {import('../adapters/AdaptersContext').Adapters['notifications']} notifications
 */
export async function deliverNotifications(api, notifications) {
  const { data: storedNotifications } = await api.get('/me/notifications');
  if (storedNotifications.length === 0) return;

  if ((await notifications.getPermission()) === 'granted') {
    for (const notification of combineByChild(storedNotifications)) {
      await notifications.showNotification(notification);
    }
  }
  const ids = storedNotifications.map(({ id }) => id);
  await api.post('/me/notifications/acknowledge', { ids });
}
