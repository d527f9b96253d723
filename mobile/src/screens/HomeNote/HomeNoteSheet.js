import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { askConfirmation } from '../../components/Confirmation';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SyncNotice } from '../../components/SyncNotice';
import { Typography } from '../../components/Typography';
import { canDeleteHomeNote } from '../../domain/permissions';
import { announceDone } from '../../hooks/useAnnouncement';
import { useCareActions } from '../../hooks/useCareActions';
import { useAuthorName, useCurrentUser } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useLocalSave } from '../../hooks/useLocalSave';
import { closeLogSheet } from '../../hooks/useLogSheet';
import { useNow } from '../../hooks/useNow';
import { describeAcknowledgement, describeHomeDose } from '../../i18n/describeNotes';
import { entryIcons } from '../../theme';

export function HomeNoteSheet({ homeNote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const getAuthorName = useAuthorName();
  const userId = useCurrentUser().id;
  const save = useLocalSave({ isSingleUse: true });
  const { deleteHomeNote } = useCareActions();
  const doseText = describeHomeDose(homeNote, { t, format, now });

  const requestDeletion = async () => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title: t('care.homeNote.deleteTitle'),
      message: doseText && t('care.homeNote.deleteDoseMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await save(async () => {
      await deleteHomeNote(homeNote);
      closeLogSheet();
      announceDone(t);
    });
  };

  return (
    <Sheet label={t('care.homeNote.title')} onClose={closeLogSheet}>
      <Heading
        variant="sheetTitle"
        title={t('care.homeNote.title')}
        subtitle={format.joinDetails([
          getAuthorName(homeNote),
          format.formatDayTime(homeNote.loggedAt, now),
          describeAcknowledgement(homeNote, { t, getAuthorName }),
        ])}
        leading={<IconTile icon="home-outline" />}
      />
      <SyncNotice record={homeNote} />
      {!!homeNote.text && (
        <Card>
          <Typography selectable>{homeNote.text}</Typography>
        </Card>
      )}
      {doseText && <Notice icon={entryIcons.med} color="med" message={doseText} />}
      <Button variant="secondary" label={t('common.done')} onPress={closeLogSheet} />
      {canDeleteHomeNote(homeNote, userId) && (
        <Button variant="dangerText" label={t('care.homeNote.delete')} onPress={requestDeletion} />
      )}
    </Sheet>
  );
}
