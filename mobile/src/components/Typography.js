import { Text } from 'react-native';

import { maxFontScales, useTheme } from '../theme';

const HEADING_VARIANTS = new Set(['display', 'code', 'title', 'sheetTitle']);

/** `variant` names a text style of the theme and `color` one of its colours. */
export function Typography({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        HEADING_VARIANTS.has(variant) ? maxFontScales.heading : maxFontScales.text
      }
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
