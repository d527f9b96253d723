import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { useOpenInvites } from '../../hooks/useInvites';
import { useMembers } from '../../hooks/useMembers';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../theme';
import { MemberList } from './MemberList';
import { OpenInvites } from './OpenInvites';

/** The owner's view: open invites and every member. */
export function CircleMembers({ circle, onLeave }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { isOffline } = useSyncStatus();
  const members = useMembers(circle.id);
  const invites = useOpenInvites(circle.id);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const header = <StackHeading title={t('people.members.title')} />;
  const error = members.error ?? invites.error;

  const refreshLists = async () => {
    setIsRefreshing(true);
    await Promise.all([members.refetch(), invites.refetch()]);
    setIsRefreshing(false);
  };

  if (!members.data || !invites.data) {
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={refreshLists} /> : <LoadingState />}
      </Screen>
    );
  }

  const hasInvites = invites.data.length > 0;
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant={hasInvites ? 'secondary' : 'primary'}
          icon="person-add-outline"
          label={hasInvites ? t('people.members.inviteAnother') : t('people.members.invite')}
          onPress={() => navigation.navigate('NewInvite', { circleId: circle.id })}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshLists}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
    >
      {(isOffline || error) && (
        <Notice icon="cloud-offline-outline" color="note" message={t('people.members.stale')} />
      )}
      {hasInvites && <OpenInvites invites={invites.data} />}
      <MemberList circle={circle} members={members.data} onLeave={onLeave} />
      {!hasInvites && members.data.length === 1 && (
        <Notice icon="people-outline" message={t('people.members.alone')} />
      )}
    </Screen>
  );
}
