import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useAdapters } from '../adapters/AdaptersContext';
import { useFontScale } from '../hooks/useFontScale';
import { createUseStyles, maxFontScales, useTheme } from '../theme';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { SheetContext } from './Sheet';
import { useControlColor } from './Surface';
import { Typography } from './Typography';

/** Returns the TextInput to use here: inside a sheet, the one that lifts it above the keyboard. */
export function useTextInputComponent() {
  const { SheetTextInput } = useAdapters();
  return useContext(SheetContext) ? SheetTextInput : TextInput;
}

/** A labelled input. It has no `maxLength`: text past a limit is kept and gets an `error`. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  hint,
  error,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark, sizes } = useTheme();
  const minHeight = sizes.textArea * useFontScale();
  const Input = useTextInputComponent();
  const backgroundColor = colors[useControlColor()];
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Typography variant="label" color="textSecondary" aria-hidden>
          {label}
        </Typography>
      )}
      <View style={[styles.box, { backgroundColor }, (isFocused || !!error) && styles.activeBox]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScales.text}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [styles.multiline, { minHeight }],
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing, typography }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  activeBox: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: sizes.textArea * 2, textAlignVertical: 'top' },
}));
