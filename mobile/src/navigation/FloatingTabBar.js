import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { GradientFill } from '../components/GradientFill';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { applyOpacity, createUseStyles, maxFontScales, useTheme } from '../theme';
import { useBottomInset } from './useBottomClearance';

const TAB_ICONS = { Rooms: 'grid', Today: 'today', Patterns: 'stats-chart', Settings: 'settings' };
// iOS has no trait for the roles "tab" and "tablist". VoiceOver reads a "tabbar"'s items as tabs.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

function Tab({ icon, label, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size="lg" />
      <Typography
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.tabBar}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

/** The tabs, with a raised "+" between them when there is an `onQuickLog`. */
export function FloatingTabBar({ state, descriptors, navigation, onQuickLog }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();

  const openTab = (route) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  };
  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      icon={TAB_ICONS[route.name]}
      label={descriptors[route.key].options.title}
      isSelected={index === state.index}
      onPress={() => openTab(route)}
    />
  ));

  return (
    <View style={[styles.frame, { paddingBottom }]}>
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background, colors.background]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View {...TAB_BAR_ROLE} collapsable={false} style={styles.bar}>
        {tabs.slice(0, tabs.length / 2)}
        {onQuickLog && <View style={styles.actionGap} />}
        {tabs.slice(tabs.length / 2)}
      </View>
      {onQuickLog && (
        <Touchable
          aria-label={t('common.tabs.quickLog')}
          onPress={onQuickLog}
          style={styles.action}
        >
          <GradientFill radius="round" />
          <Icon name="add" size="xl" color="onPrimary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, shadows, sizes, spacing, tints }) => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    // Holds the raised button inside the frame: Android ignores touches outside a parent's bounds.
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  bar: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs + spacing.xxs,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    ...shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.tile,
  },
  selectedTab: { backgroundColor: tints.primary },
  actionGap: { width: sizes.tabBarAction + spacing.xs },
  action: {
    position: 'absolute',
    top: 0,
    width: sizes.tabBarAction,
    height: sizes.tabBarAction,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    ...shadows.primary,
  },
}));
