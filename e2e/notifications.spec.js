import { expect, test as baseTest } from './support/fixtures';
import { openSettings, setNotificationPermission } from './support/settings';
import { getRows } from './support/today';

const test = baseTest.extend({
  twins: async ({ backend }, use) => {
    const owner = await backend.createAccount({ displayName: 'Rosa' });
    const ada = await backend.createChild(owner, { name: 'Ada' });
    const mila = await backend.createChild(owner, { name: 'Mila', circleId: ada.circleId });
    const parent = await backend.createMember('parent', [ada, mila], 'Priya');
    const logFeedForMila = () =>
      backend.createEntry(owner, mila, { type: 'feed', data: { kind: 'bottle' } });
    await use({ parent, logFeedForMila });
  },
});

function getNotification(page) {
  return page.getByRole('button', { name: 'Notification: Mila, A feed was logged.' });
}

async function optInToFeeds(page) {
  await openSettings(page);
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/me/device') && response.request().method() === 'PUT',
  );
  await page.getByRole('switch', { name: 'Feeds' }).click();
  await registration;
}

test('a tap on a notification opens that child', async ({ openDevice, twins }) => {
  const { page } = await openDevice(twins.parent);
  await optInToFeeds(page);

  await twins.logFeedForMila();
  await getNotification(page).click();

  await expect(getRows(page, 'Bottle')).toBeVisible();
});

test('a notification sent while the app was closed shows once it opens', async ({
  openDevice,
  twins,
}) => {
  const { page } = await openDevice(twins.parent);
  await optInToFeeds(page);
  await page.goto('about:blank');
  const listWaiting = () => twins.parent.api.get('/me/notifications');

  await twins.logFeedForMila();
  await expect.poll(listWaiting).toHaveLength(1);
  await page.goto('/');

  await expect.poll(listWaiting).toHaveLength(0);
  await expect(getNotification(page)).toHaveCount(1);
});

test('with permission denied, Settings shows a note and still saves', async ({
  openDevice,
  twins,
}) => {
  const { page } = await openDevice(twins.parent, {
    beforeLoad: setNotificationPermission('denied'),
  });

  await optInToFeeds(page);

  await expect(page.getByText('Notifications are off for Bassinote on this phone')).toBeVisible();
  expect((await twins.parent.api.get('/me')).notifyPrefs.feed).toBe(true);
});

test('a toggle that cannot be saved goes back and says why', async ({ openDevice, twins }) => {
  const device = await openDevice(twins.parent);
  await openSettings(device.page);
  await device.goOffline();

  await device.page.getByRole('switch', { name: 'Sleep' }).click();

  await expect(device.page.getByText(/needs a connection/)).toBeVisible();
  await expect(device.page.getByRole('switch', { name: 'Sleep' })).not.toBeChecked();
});
