import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import limits from '../../api/limits.json';
import { Typography } from '../../components/Typography';
import { createUseStyles, useTheme } from '../../theme';
import { accountSizes } from '../../theme/accountSizes';
import { parseCodeInput } from './parseCodeInput';

/** One box a digit, drawn under a single input so that paste, autofill and screen readers work. */
export function CodeInput({ code, hasError, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: limits.signInCodeLength }, (_, index) => {
          const isActive = isFocused && index === code.length;
          return (
            <View
              key={index}
              style={[styles.box, hasError && styles.errorBox, isActive && styles.activeBox]}
            >
              {isActive ? (
                <View style={styles.caret} />
              ) : (
                <Typography variant="title">{code[index]}</Typography>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label={t('signIn.code')}
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: accountSizes.codeBoxHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.track,
    backgroundColor: colors.control,
  },
  errorBox: { borderColor: colors.safety },
  activeBox: { borderWidth: sizes.borderStrong, borderColor: colors.accent },
  caret: { ...accountSizes.caret, borderRadius: radii.round, backgroundColor: colors.accent },
  input: { color: colors.transparent, opacity: accountSizes.hiddenInputOpacity },
}));
