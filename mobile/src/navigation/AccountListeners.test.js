import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { setUpDiary } from '../../test/renderDiary';
import { buildChild, ROSA } from '../../test/stubServer';
import { askConfirmation } from '../components/Confirmation';
import { useCircles } from '../hooks/useCircles';
import { usePreferences } from '../hooks/usePreferences';
import { useSession } from '../hooks/useSession';
import { AccountListeners } from './AccountListeners';

const Stack = createNativeStackNavigator();
const Tab = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const OPTED_IN_USER = { ...ROSA, notifyPrefs: { ...ROSA.notifyPrefs, feed: true } };

const EmptyScreen = () => <View />;

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Rooms" component={EmptyScreen} />
      <Tab.Screen name="Today" component={EmptyScreen} />
    </Tab.Navigator>
  );
}

function TestApp() {
  if (!useCircles().data) return null;
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
      </Stack.Navigator>
      <AccountListeners />
    </NavigationContainer>
  );
}

async function renderListeners({ user = ROSA, launchChildId } = {}) {
  const children = [buildChild(), buildChild({ id: 'leo', name: 'Leo' })];
  const { wrapper, server, adapters } = await setUpDiary({ circles: { user, children } });
  server.intercept = ({ url }) => (url.startsWith('/me') ? [] : undefined);
  adapters.notifications.subscribeToTaps.mockImplementation((onTap) => {
    if (launchChildId) onTap(launchChildId);
    return () => {};
  });
  const { unmount } = render(<TestApp />, { wrapper });
  await waitFor(() => expect(adapters.notifications.subscribeToTaps).toHaveBeenCalled());
  return { server, notifications: adapters.notifications, unmount };
}

test('a tap that launches the app opens that child', async () => {
  await renderListeners({ launchChildId: 'leo' });

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Today'));
  expect(usePreferences.getState().selectedChildId).toBe('leo');
});

test('a user who has not opted in starts no delivery', async () => {
  const { notifications } = await renderListeners();

  expect(notifications.startDelivery).not.toHaveBeenCalled();
});

test('closing the app leaves background delivery running', async () => {
  const { notifications, unmount } = await renderListeners({ user: OPTED_IN_USER });

  unmount();

  expect(notifications.startDelivery).toHaveBeenCalled();
  expect(notifications.stopDelivery).not.toHaveBeenCalled();
});

test('signing out stops delivery and clears the shown notifications', async () => {
  const { notifications } = await renderListeners({ user: OPTED_IN_USER });

  await act(() => useSession.getState().signOut());

  expect(notifications.stopDelivery).toHaveBeenCalled();
  expect(notifications.dismissNotifications).toHaveBeenLastCalledWith([]);
});

test('an open question is cancelled when the session ends', async () => {
  await renderListeners();
  const answer = askConfirmation({ title: 'Archive Mila?', confirmLabel: 'Archive' });

  await act(() => useSession.getState().expireSession('token'));

  expect(await answer).toBe(false);
});

test("the app's language is sent when the server has another", async () => {
  const { server } = await renderListeners({ user: { ...ROSA, language: 'de' } });

  const listChanges = () => server.requests.filter(({ method }) => method === 'patch');
  await waitFor(() => expect(listChanges()).toMatchObject([{ data: { language: 'en' } }]));
});
