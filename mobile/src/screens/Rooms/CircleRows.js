import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { isOwner } from '../../domain/permissions';
import { createUseStyles } from '../../theme';
import { CircleHeading } from './CircleHeading';
import { CHILD_ICON } from './icons';

function CircleRow({ circle, isSelecting, openSheet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = circle;
  const menuButton = isOwner(circle) && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('rooms.optionsFor', { name })}
      onPress={() => openSheet('circleMenu', { circle })}
    />
  );
  return (
    <View style={styles.circle}>
      {isSelecting ? (
        <Heading variant="sheetTitle" title={name} />
      ) : (
        <CircleHeading
          circle={circle}
          variant="sheetTitle"
          membersLabel={t('rooms.membersOf', { name })}
          action={menuButton}
        />
      )}
    </View>
  );
}

function EmptyCircleRow({ circle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const addButton = (
    <Button
      label={t('rooms.addChild')}
      icon="add"
      onPress={() => navigation.navigate('ChildForm', { circleId: circle.id })}
    />
  );
  return (
    <Card isPadded={false} style={styles.emptyCircle}>
      <EmptyState
        isCompact
        icon={CHILD_ICON}
        title={t('rooms.empty.title')}
        message={isOwner(circle) ? t('rooms.empty.ownerMessage') : t('rooms.empty.memberMessage')}
      >
        {isOwner(circle) && addButton}
      </EmptyState>
    </Card>
  );
}

function AddRoomRow({ circle, openSheet }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="dashed"
      icon="add"
      label={t('rooms.addRoom')}
      onPress={() => openSheet('addRoom', { circle })}
    />
  );
}

function ArchivedRow({ circle, archivedCount, openSheet }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon="archive-outline"
        iconColor="note"
        title={t('rooms.archived.title')}
        value={String(archivedCount)}
        onPress={() => openSheet('archived', { circle })}
      />
    </RowGroup>
  );
}

function CircleSettingsRow({ circle, openSheet }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      isCompact
      icon="options-outline"
      label={t('rooms.circle.settings')}
      onPress={() => openSheet('circleMenu', { circle })}
    />
  );
}

/** The components of the list items that belong to a circle and to none of its rooms, by type. */
export const CIRCLE_ROWS = {
  circle: CircleRow,
  emptyCircle: EmptyCircleRow,
  addRoom: AddRoomRow,
  archived: ArchivedRow,
  circleSettings: CircleSettingsRow,
};

const useStyles = createUseStyles(({ colors, sizes, spacing }) => ({
  circle: {
    marginTop: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  emptyCircle: { marginTop: spacing.md },
}));
