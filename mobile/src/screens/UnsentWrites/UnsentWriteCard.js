import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { askConfirmation } from '../../components/Confirmation';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/IconTile';
import { SyncNotice } from '../../components/SyncNotice';
import { showToast } from '../../components/Toast';
import { Typography } from '../../components/Typography';
import { announceDone } from '../../hooks/useAnnouncement';
import { useChild } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useLocalSave } from '../../hooks/useLocalSave';
import { openEntryDetail } from '../../hooks/useLogSheet';
import { useNow } from '../../hooks/useNow';
import { createUseStyles, entryIcons } from '../../theme';
import { describeWrite } from './describeWrite';

export function UnsentWriteCard({ write, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const save = useLocalSave();
  const child = useChild(write.childId);
  const { title, text } = describeWrite(write, { t, format, now });
  const type = write.record?.type;
  const isRejected = write.syncStatus === 'rejected';
  const canFix = isRejected && child && write.kind === 'entry' && write.record?.clientId;

  const copyText = async () => {
    const time = `${format.formatDate(write.occurredAt)} ${format.formatTime(write.occurredAt)}`;
    await Clipboard.setStringAsync(format.joinDetails([time, title, text]));
    showToast({ message: t('sync.copied') });
  };
  const requestDiscard = async () => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await save(async () => {
      await onDiscard(write);
      announceDone(t);
    });
  };
  const renderAction = (label, onPress, variant = 'secondary') => (
    <Button isCompact variant={variant} label={label} onPress={onPress} />
  );

  return (
    <Card>
      <Heading
        variant="rowTitle"
        title={title}
        subtitle={format.joinDetails([child?.name, format.formatDayTime(write.occurredAt, now)])}
        leading={<IconTile icon={entryIcons[type] ?? 'swap-horizontal'} color={type} />}
      />
      {!!text && <Typography selectable>{text}</Typography>}
      <SyncNotice record={write} />
      <View style={styles.actions}>
        {canFix && renderAction(t('sync.fix'), () => openEntryDetail(write.record))}
        {renderAction(t('common.tryAgain'), () => save(() => onRetry(write)))}
        {renderAction(t('sync.copy'), copyText)}
        {isRejected && renderAction(t('common.discard'), requestDiscard, 'dangerText')}
      </View>
    </Card>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
