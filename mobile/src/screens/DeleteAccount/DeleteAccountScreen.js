import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { FieldMessage } from '../../components/FieldMessage';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { showToast } from '../../components/Toast';
import { useDeleteAccount, useSoleOwnedCircles } from '../../hooks/useAccountDeletion';
import { useUnsentWrites } from '../../hooks/useSyncStatus';
import { createUseStyles } from '../../theme';
import { CircleChoice } from './CircleChoice';
import { DeletionDialog } from './DeletionDialog';
import { ExportSection } from './ExportSection';

function DeletionSummary() {
  const { t } = useTranslation();
  const styles = useStyles();
  const unsentCount = useUnsentWrites().writes.length;
  return (
    <>
      <Card style={styles.summary}>
        <Row
          icon="person-remove-outline"
          iconColor="note"
          title={t('settings.deletion.erasedTitle')}
          subtitle={t('settings.deletion.erasedMessage')}
        />
        <Row
          icon="book-outline"
          title={t('settings.deletion.keptTitle')}
          subtitle={t('settings.deletion.keptMessage')}
        />
      </Card>
      {unsentCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          color="safety"
          message={t('settings.deletion.unsent', { count: unsentCount })}
        />
      )}
    </>
  );
}

/** A chosen member who has left the circle since no longer counts. */
function isChoiceValid(circle, newOwnerId) {
  return newOwnerId === null || circle.candidates.some(({ id }) => id === newOwnerId);
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { data: circles, error, refetch } = useSoleOwnedCircles();
  const deleteAccount = useDeleteAccount();
  const [newOwnerIds, setNewOwnerIds] = useState({});
  const [isConfirming, setIsConfirming] = useState(false);
  const header = <StackHeading title={t('settings.deletion.title')} />;

  if (!circles) {
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  const areChoicesMade = circles.every((circle) => isChoiceValid(circle, newOwnerIds[circle.id]));
  const closeDialog = () => {
    setIsConfirming(false);
    deleteAccount.reset();
  };
  const confirmDeletion = () =>
    deleteAccount
      .mutateAsync(circles.map(({ id }) => ({ circleId: id, newOwnerId: newOwnerIds[id] })))
      .then(
        () => showToast({ message: t('settings.deletion.deleted') }),
        // The dialog shows the error. A refusal can mean that a circle's members have changed.
        () => refetch(),
      );

  const footer = (
    <>
      {!areChoicesMade && <FieldMessage hint={t('settings.deletion.chooseFirst')} />}
      <Button
        variant="danger"
        label={t('settings.deletion.continue')}
        disabled={!areChoicesMade}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <DeletionSummary />
      {circles.map((circle) => (
        <CircleChoice
          key={circle.id}
          circle={circle}
          newOwnerId={newOwnerIds[circle.id]}
          onChange={(newOwnerId) => setNewOwnerIds({ ...newOwnerIds, [circle.id]: newOwnerId })}
        />
      ))}
      <ExportSection />
      {isConfirming && areChoicesMade && (
        <DeletionDialog
          deletedCircleNames={circles.filter(({ id }) => !newOwnerIds[id]).map(({ name }) => name)}
          isDeleting={deleteAccount.isPending}
          error={deleteAccount.error}
          onConfirm={confirmDeletion}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  summary: { gap: spacing.xs, paddingVertical: spacing.sm },
}));
