import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { useTheme } from '../theme';
import { PickerButton } from './PickerButton';

/**
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {Date} value
 * @property {string} label `value`, formatted for display.
 * @property {Date} [minimumDate] Android ignores both bounds in time mode, so callers clamp.
 * @property {Date} [maximumDate]
 * @property {(value: Date) => void} onChange Not called when the user cancels.
 * @property {string} accessibilityLabel
 */

/** @param {DateTimePickerProps} props */
function IosPicker({ mode, value, minimumDate, maximumDate, onChange, accessibilityLabel }) {
  const { colors, isDark } = useTheme();

  return (
    <NativePicker
      display="compact"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

/** @param {DateTimePickerProps} props */
function AndroidPicker({ label, onChange, accessibilityLabel, ...dialogProps }) {
  const [{ uses24hourClock }] = useCalendars();

  function openDialog() {
    DateTimePickerAndroid.open({
      ...dialogProps,
      is24Hour: Boolean(uses24hourClock),
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <PickerButton
      mode={dialogProps.mode}
      label={label}
      onPress={openDialog}
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: label }}
    />
  );
}

export const DateTimePicker = Platform.select({ ios: IosPicker, android: AndroidPicker });
