import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FieldMessage } from '../../components/FieldMessage';
import { IconButton } from '../../components/IconButton';
import { useTextInputComponent } from '../../components/TextField';
import { Typography } from '../../components/Typography';
import { createUseStyles, maxFontScales, useTheme } from '../../theme';

/** A large number that can be typed or stepped. `onStep` receives 1 or -1. */
export function NumberStepper({ label, unitLabel, inputMode, text, error, onChangeText, onStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const Input = useTextInputComponent();
  // A screen reader speaks the focused button's new value after each step.
  const stepValue = { text: text && `${text} ${unitLabel}` };
  return (
    <>
      <Card style={styles.stepper}>
        <IconButton
          icon="remove"
          label={t('log.form.less')}
          accessibilityValue={stepValue}
          onPress={() => onStep(-1)}
        />
        <View style={styles.value}>
          <Input
            aria-label={label}
            value={text}
            onChangeText={onChangeText}
            inputMode={inputMode}
            placeholder="–"
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accent}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={maxFontScales.heading}
            selectTextOnFocus
            style={styles.input}
          />
          <Typography color="textSecondary" aria-hidden>
            {unitLabel}
          </Typography>
        </View>
        <IconButton
          icon="add"
          label={t('log.form.more')}
          accessibilityValue={stepValue}
          onPress={() => onStep(1)}
        />
      </Card>
      <FieldMessage error={error} />
    </>
  );
}

const useStyles = createUseStyles(({ colors, sizes, spacing, typography }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  value: { flex: 1, alignItems: 'center' },
  input: {
    width: '100%',
    minHeight: sizes.control,
    padding: 0,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    color: colors.text,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
