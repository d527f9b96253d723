import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { createUseStyles, maxFontScales } from '../../theme';
import { diarySizes } from '../../theme/diarySizes';

/** Reveals Edit and Delete on a swipe to the left. A new `recordKey` means a recycled row. */
export function SwipeActions({ recordKey, onEdit, onDelete, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [revealedKey, setRevealedKey] = useState(null);
  const isRevealed = revealedKey === recordKey;

  useEffect(() => {
    if (revealedKey === null || isRevealed) return;
    swipeableRef.current.reset();
  }, [revealedKey, isRevealed]);

  const renderAction = (icon, label, onPress, style) => (
    <Touchable
      onPress={() => {
        swipeableRef.current.close();
        onPress();
      }}
      style={[styles.action, style]}
    >
      <Icon name={icon} color="onPrimary" />
      <Typography
        variant="caption"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.tabBar}
      >
        {label}
      </Typography>
    </Touchable>
  );
  // Hidden buttons are not mounted: a screen reader would reach them in every row.
  const renderActions = () => (
    <View style={styles.actions}>
      {isRevealed && renderAction('create-outline', t('common.edit'), onEdit, styles.edit)}
      {isRevealed && renderAction('trash-outline', t('common.delete'), onDelete, styles.delete)}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setRevealedKey(recordKey)}
      onSwipeableClose={() => setRevealedKey(null)}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  actions: { width: 2 * (diarySizes.swipeActionWidth + spacing.xs), flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.xs,
    borderRadius: radii.control,
  },
  edit: { backgroundColor: colors.primary },
  delete: { backgroundColor: colors.dangerFill },
}));
