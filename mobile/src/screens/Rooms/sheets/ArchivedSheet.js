import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ChildAvatar } from '../../../components/ChildAvatar';
import { Heading } from '../../../components/Heading';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { isOwner } from '../../../domain/permissions';
import { useArchiveChild } from '../../../hooks/useArchiveChild';
import { useCircles } from '../../../hooks/useCircles';
import { useFormat } from '../../../hooks/useFormat';
import { createUseStyles } from '../../../theme';

function ArchivedChildRow({ child, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { restoreChild, isPending } = useArchiveChild(child);
  return (
    <View style={styles.row}>
      <View style={styles.profileLink}>
        <Row
          leading={<ChildAvatar child={child} size="sm" />}
          title={child.name}
          subtitle={t('rooms.archived.since', { date: formatDate(Date.parse(child.archivedAt)) })}
          trailing={isOwner(child) ? null : undefined}
          onPress={onPress}
        />
      </View>
      {isOwner(child) && (
        <Button
          variant="secondary"
          isCompact
          label={t('child.archive.restore')}
          aria-label={t('rooms.archived.restoreChild', { name: child.name })}
          isLoading={isPending}
          onPress={restoreChild}
        />
      )}
    </View>
  );
}

export function ArchivedSheet({ circle, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useCircles().data.children.filter(
    (child) => child.circleId === circle.id && child.archivedAt,
  );
  const isEmpty = children.length === 0;
  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  function openProfile(child) {
    onClose();
    navigation.navigate('ChildProfile', { childId: child.id });
  }

  return (
    <Sheet label={t('rooms.archived.title')} onClose={onClose}>
      <Heading
        variant="sheetTitle"
        title={t('rooms.archived.title')}
        subtitle={t('rooms.archived.hint')}
      />
      <RowGroup>
        {children.map((child) => (
          <ArchivedChildRow key={child.id} child={child} onPress={() => openProfile(child)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  profileLink: { flex: 1 },
}));
