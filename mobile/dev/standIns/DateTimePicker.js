import { format, isValid, parse } from 'date-fns';
import { View } from 'react-native';

import { PickerButton } from '../../src/adapters/PickerButton';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/**
 * The Android picker's button, under a transparent browser input. Like Android's dialog, it
 * enforces the bounds in date mode only.
 *
 * @param {import('../../src/adapters/DateTimePicker').DateTimePickerProps} props
 */
export function DateTimePicker(props) {
  const { mode, value, label, minimumDate, maximumDate, onChange, accessibilityLabel } = props;
  const formatBound = (bound) =>
    mode === 'date' && bound ? format(bound, INPUT_FORMATS.date) : undefined;

  function handleChange(event) {
    const date = parse(event.target.value, INPUT_FORMATS[mode], value);
    if (!isValid(date)) return;
    if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
    onChange(date);
  }

  return (
    <View>
      <PickerButton mode={mode} label={label} tabIndex={-1} aria-hidden />
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={format(value, INPUT_FORMATS[mode])}
        min={formatBound(minimumDate)}
        max={formatBound(maximumDate)}
        onChange={handleChange}
        onClick={(event) => event.currentTarget.showPicker()}
        style={inputStyle}
      />
    </View>
  );
}

const inputStyle = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};
