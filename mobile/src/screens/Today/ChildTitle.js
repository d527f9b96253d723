import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildAvatar } from '../../components/ChildAvatar';
import { ChildPickerSheet } from '../../components/ChildPickerSheet';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useCircles } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { useShortName } from '../../hooks/useShortName';
import { createUseStyles } from '../../theme';

/** The child's name, age and room. With other children in `options`, a tap switches child. */
export function ChildTitle({ child, options }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const name = useShortName()(child);
  const selectChild = usePreferences((state) => state.selectChild);
  const room = useCircles().data.rooms.find(({ id }) => id === child.roomId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const canSwitch = options.some(({ id }) => id !== child.id);

  const content = (
    <>
      <ChildAvatar child={child} />
      <View style={styles.text}>
        <View style={styles.name}>
          <Typography variant="title" role="heading" numberOfLines={2}>
            {name}
          </Typography>
          {canSwitch && <Icon name="chevron-down" color="textSecondary" />}
        </View>
        <Typography variant="secondary" color="textSecondary" numberOfLines={1}>
          {format.joinDetails([
            format.formatAge(child.birthDate, today.start),
            child.archivedAt ? t('today.archived') : room?.name,
          ])}
        </Typography>
      </View>
    </>
  );
  if (!canSwitch) return <View style={styles.title}>{content}</View>;
  return (
    <>
      <Touchable
        accessibilityHint={t('today.switchChild')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        {content}
      </Touchable>
      {isPickerOpen && (
        <ChildPickerSheet
          title={t('today.switchChild')}
          options={options}
          selectedChildId={child.id}
          onSelect={({ id }) => selectChild(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
