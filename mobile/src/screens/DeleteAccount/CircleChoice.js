import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '../../components/ChoiceRow';
import { Heading } from '../../components/Heading';
import { PersonAvatar } from '../../components/PersonAvatar';
import { RowGroup } from '../../components/RowGroup';
import { createUseStyles } from '../../theme';

/** `newOwnerId` is a member's id, null to delete the circle, or undefined before the choice. */
export function CircleChoice({ circle, newOwnerId, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('settings.deletion.circleTitle', { name: circle.name });
  const subtitle =
    circle.candidates.length > 0
      ? t('settings.deletion.circleMessage')
      : t('settings.deletion.circleMessageAlone');
  return (
    <View style={styles.choice}>
      <Heading variant="cardTitle" title={title} subtitle={subtitle} />
      <RowGroup role="radiogroup" aria-label={title}>
        {circle.candidates.map(({ id, displayName, role }) => (
          <ChoiceRow
            key={id}
            leading={<PersonAvatar name={displayName} />}
            title={t('settings.deletion.makeOwner', { name: displayName })}
            subtitle={t(`settings.deletion.role.${role}`)}
            isSelected={newOwnerId === id}
            onPress={() => onChange(id)}
          />
        ))}
        <ChoiceRow
          icon="trash-outline"
          isDestructive
          title={t('settings.deletion.deleteCircle')}
          subtitle={t('settings.deletion.deleteCircleHint')}
          isSelected={newOwnerId === null}
          onPress={() => onChange(null)}
        />
      </RowGroup>
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  choice: { gap: spacing.md, paddingVertical: spacing.sm },
}));
