import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AllergyTag } from '../../components/AllergyTag';
import { ChildAvatar } from '../../components/ChildAvatar';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/IconTile';
import { SAFETY_ICON } from '../../components/SafetyBanner';
import { Tag } from '../../components/Tag';
import { useFormat } from '../../hooks/useFormat';
import { useShortName } from '../../hooks/useShortName';
import { createUseStyles } from '../../theme';

/** Names the children, with each one's allergies. */
export function QuickLogHeading({ title, childList }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatList } = useFormat();
  const getShortName = useShortName();

  if (childList.length === 1) {
    const [child] = childList;
    return (
      <Heading
        variant="sheetTitle"
        title={title}
        leading={<ChildAvatar child={child} size="sm" />}
        badge={<AllergyTag child={child} />}
      />
    );
  }
  const allergicChildren = childList.filter((child) => child.allergies.length > 0);
  return (
    <>
      <Heading
        variant="sheetTitle"
        title={title}
        subtitle={formatList(childList.map(getShortName))}
        leading={<IconTile icon="checkmark-done" />}
      />
      {allergicChildren.length > 0 && (
        <View style={styles.allergies}>
          {allergicChildren.map((child) => (
            <Tag
              key={child.id}
              icon={SAFETY_ICON}
              color="safety"
              label={t('log.childAllergies', {
                name: getShortName(child),
                allergies: child.allergies.join(', '),
              })}
            />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  allergies: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
