import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DiaryNotices } from '../../components/DiaryNotices';
import { Heading } from '../../components/Heading';
import { NoChildState } from '../../components/NoChildState';
import { Screen } from '../../components/Screen';
import { getDayRange } from '../../domain/days';
import { useToday } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { useSelectedChild } from '../../hooks/useSelectedChild';
import { useRevokedChildren } from '../../hooks/useSyncStatus';
import { AccessLostScreen } from './AccessLostScreen';
import { Timeline } from './Timeline';
import { TodayHeader } from './TodayHeader';

/** One child's day. For a parent it is the Feed: the same screen, without the ways to log. */
export function TodayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const selectedChildId = usePreferences((state) => state.selectedChildId);
  const revokedChildren = useRevokedChildren();
  const today = useToday();

  // The default child is remembered too, so that losing access to it is noticed.
  useEffect(() => {
    if (child && !selectedChildId) usePreferences.getState().selectChild(child.id);
  }, [child, selectedChildId]);

  // Falling back to another child unannounced would invite an entry in the wrong diary.
  if (revokedChildren.childIds.includes(selectedChildId)) {
    return <AccessLostScreen onContinue={revokedChildren.dismiss} />;
  }
  if (!child) {
    return (
      <Screen header={<Heading title={t('common.tabs.today')} />}>
        <DiaryNotices />
        <NoChildState icon="today-outline" />
      </Screen>
    );
  }

  const requestedDay = route.params?.day;
  const day = requestedDay && requestedDay < today.start ? getDayRange(requestedDay) : today;
  // Today is stored as null, so that the screen follows the date past midnight.
  const openDay = (time) => navigation.setParams({ day: time < today.start ? time : null });

  return (
    <Screen isScrollable={false} header={<TodayHeader child={child} />}>
      <Timeline
        key={child.id}
        child={child}
        day={day}
        isToday={day === today}
        onOpenDay={openDay}
      />
    </Screen>
  );
}
