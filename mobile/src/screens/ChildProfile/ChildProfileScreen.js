import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ChildAvatar } from '../../components/ChildAvatar';
import { EraseDialog } from '../../components/EraseDialog';
import { NoAccessScreen } from '../../components/NoAccessScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { showToast } from '../../components/Toast';
import { Typography } from '../../components/Typography';
import { canEditProfile, isOwner } from '../../domain/permissions';
import { useCircles } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useChildrenWithPendingMoves } from '../../hooks/useMoveChild';
import { useToday } from '../../hooks/useNow';
import { createUseStyles } from '../../theme';
import { CareSections } from './CareSections';
import { DiarySection } from './DiarySection';
import { ManageSection } from './ManageSection';
import { SafetyCard } from './SafetyCard';

function Profile({ child, onEdit, onErase }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge, formatBirthDate, joinDetails } = useFormat();
  const today = useToday();
  const room = useCircles().data.rooms.find(({ id }) => id === child.roomId);
  const editButton = canEditProfile(child) && (
    <Button
      variant="secondary"
      isCompact
      icon="create-outline"
      label={t('common.edit')}
      onPress={onEdit}
    />
  );

  return (
    <Screen header={<StackHeading trailing={editButton} />}>
      <View style={styles.identity}>
        <ChildAvatar child={child} size="lg" />
        <Typography variant="title" align="center" role="heading" style={styles.name}>
          {child.name}
        </Typography>
        <Typography variant="secondary" color="textSecondary" align="center">
          {joinDetails([
            t('child.profile.born', { date: formatBirthDate(child.birthDate) }),
            formatAge(child.birthDate, today.start),
            room?.name,
          ])}
        </Typography>
      </View>
      {child.archivedAt && <Notice icon="archive-outline" message={t('child.profile.archived')} />}
      <SafetyCard child={child} />
      <CareSections child={child} />
      <DiarySection child={child} />
      {isOwner(child) && <ManageSection child={child} room={room} onErase={onErase} />}
      {!canEditProfile(child) && (
        <Typography variant="secondary" color="textSecondary" align="center">
          {t('child.profile.readOnly')}
        </Typography>
      )}
    </Screen>
  );
}

export function ChildProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { childId } = route.params;
  // Outlives the child, so that its erasure doesn't show as lost access while the screen closes.
  const [childToErase, setChildToErase] = useState(null);
  const [isErased, setIsErased] = useState(false);
  const child = useChildrenWithPendingMoves().find(({ id }) => id === childId) ?? childToErase;
  if (!child) return <NoAccessScreen />;

  function handleErased() {
    setIsErased(true);
    navigation.popTo('Tabs', { screen: 'Rooms' });
    showToast({ message: t('child.erase.done', { name: child.name }) });
  }

  return (
    <>
      <Profile
        child={child}
        onEdit={() => navigation.navigate('ChildForm', { childId })}
        onErase={() => setChildToErase(child)}
      />
      {childToErase && !isErased && (
        <EraseDialog
          title={t('child.erase.title', { name: child.name })}
          message={t('child.erase.message')}
          confirmLabel={t('child.erase.action')}
          path={`/children/${childId}`}
          onErased={handleErased}
          onClose={() => setChildToErase(null)}
        />
      )}
    </>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  identity: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  name: { alignSelf: 'stretch' },
}));
