import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { isParent } from '../domain/permissions';
import { useSelectedChild } from '../hooks/useSelectedChild';
import { PatternsScreen } from '../screens/Patterns/PatternsScreen';
import { RoomsScreen } from '../screens/Rooms/RoomsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { DiaryTabBar } from './DiaryTabBar';
import { useOpenPendingInvite } from './inviteLink';

const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const renderTabBar = (tabBarProps) => <DiaryTabBar {...tabBarProps} />;

export function DiaryTabs() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  useOpenPendingInvite();
  const todayTitle = child && isParent(child) ? t('common.tabs.feed') : t('common.tabs.today');
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen
        name="Rooms"
        component={RoomsScreen}
        options={{ title: t('common.tabs.rooms') }}
      />
      <Tabs.Screen name="Today" component={TodayScreen} options={{ title: todayTitle }} />
      <Tabs.Screen
        name="Patterns"
        component={PatternsScreen}
        options={{ title: t('common.tabs.patterns') }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings') }}
      />
    </Tabs.Navigator>
  );
}
