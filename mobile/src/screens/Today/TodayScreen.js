import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DiaryNotices } from '../../components/DiaryNotices';
import { Heading } from '../../components/Heading';
import { NoAccessScreen } from '../../components/NoAccessScreen';
import { NoChildState } from '../../components/NoChildState';
import { Screen } from '../../components/Screen';
import { usePreferences } from '../../hooks/usePreferences';
import { useSelectedChild } from '../../hooks/useSelectedChild';
import { showDay, showToday, useShownDay } from '../../hooks/useShownDay';
import { useRevokedChildren } from '../../hooks/useSyncStatus';
import { Timeline } from './Timeline';
import { TodayHeader } from './TodayHeader';

/** One child's day. For a parent it is the Feed: the same screen, without the ways to log. */
export function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const selectedChildId = usePreferences((state) => state.selectedChildId);
  const revokedChildren = useRevokedChildren();
  const { day, isToday } = useShownDay();

  useEffect(() => navigation.addListener('tabPress', showToday), [navigation]);
  // The screen unmounts at sign-out, and the next account starts on today.
  useEffect(() => showToday, []);

  // The default child is remembered too, so that losing access to it is noticed.
  useEffect(() => {
    if (child && !selectedChildId) usePreferences.getState().selectChild(child.id);
  }, [child, selectedChildId]);

  // Falling back to another child unannounced would invite an entry in the wrong diary.
  if (revokedChildren.childIds.includes(selectedChildId)) {
    const leaveScreen = () => {
      revokedChildren.dismiss();
      navigation.navigate('Rooms');
    };
    return <NoAccessScreen onLeave={leaveScreen} />;
  }
  if (!child) {
    return (
      <Screen header={<Heading title={t('common.tabs.today')} />}>
        <DiaryNotices />
        <NoChildState icon="today-outline" />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} header={<TodayHeader child={child} />}>
      <Timeline key={child.id} child={child} day={day} isToday={isToday} onOpenDay={showDay} />
    </Screen>
  );
}
