import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '../navigation/useBottomClearance';
import { createUseStyles, useTheme } from '../theme';
import { PageBackground } from './PageBackground';

/**
 * The frame of every screen: background, safe areas, a fixed `header`, scrolling content, and a
 * `footer` that rides above the keyboard. With `isScrollable={false}` the content fills the rest
 * without padding, for a screen that brings its own list.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const styles = useStyles();
  const { sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardOffset = bottomClearance - spacing.sm;

  return (
    <View style={styles.page}>
      <PageBackground />
      <View style={[styles.column, { paddingTop: insets.top + spacing.sm }]}>
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <KeyboardAwareScrollView
            // Leaves room for the focused field's error text, and for the footer.
            bottomOffset={sizes.target + (footer ? footerHeight - keyboardOffset : 0)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? spacing.lg : bottomClearance + spacing.sm },
              contentStyle,
            ]}
            {...scrollViewProps}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && (
          <KeyboardStickyView offset={{ opened: keyboardOffset }}>
            <View
              style={[styles.footer, { paddingBottom: bottomClearance }]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors, sizes, spacing }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm, gap: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
