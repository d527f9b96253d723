import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';

// The library runs for real, down to the native modules of Android's two dialogs.
const dialogs = { RNCTimePicker: { open: jest.fn() }, RNCDatePicker: { open: jest.fn() } };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) =>
    /^RNC.*Picker$/.test(name) ? (dialogs[name] ?? {}) : getEnforcing(name),
  );
jest.mock('expo-localization', () => ({ useCalendars: () => [{ uses24hourClock: true }] }));

const { DateTimePicker } = require('./DateTimePicker');

const VALUE = new Date('2026-05-04T13:30:00Z');
const CHOSEN_TIME = Date.parse('2026-05-04T12:15:00Z');

async function renderPicker(props) {
  const onChange = jest.fn();
  render(
    <DateTimePicker
      mode="time"
      value={VALUE}
      label="13:30"
      accessibilityLabel="Time"
      onChange={onChange}
      {...props}
    />,
  );
  // The button's icon loads its font asynchronously.
  await act(async () => {});
  return onChange;
}

const openDialog = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: 'Time' })));

const suitesByPlatform = {
  ios() {
    test('the control reports the chosen time as a Date', async () => {
      const onChange = await renderPicker();

      screen.getByLabelText('Time').props.onChange({ nativeEvent: { timestamp: CHOSEN_TIME } });

      expect(onChange.mock.calls).toEqual([[new Date(CHOSEN_TIME)]]);
    });

    test('dismissing the control changes nothing', async () => {
      const onChange = await renderPicker();

      fireEvent(screen.getByLabelText('Time'), 'pickerDismiss');

      expect(onChange).not.toHaveBeenCalled();
    });

    test('the control receives the bounds', async () => {
      await renderPicker({ maximumDate: VALUE });

      expect(screen.getByLabelText('Time')).toHaveProp('maximumDate', VALUE.getTime());
    });
  },

  android() {
    test('the dialog reports the chosen time as a Date', async () => {
      dialogs.RNCTimePicker.open.mockResolvedValue({
        action: 'timeSetAction',
        timestamp: CHOSEN_TIME,
      });
      const onChange = await renderPicker();

      await openDialog();

      expect(onChange.mock.calls).toEqual([[new Date(CHOSEN_TIME)]]);
    });

    test('dismissing the dialog changes nothing', async () => {
      dialogs.RNCTimePicker.open.mockResolvedValue({ action: 'dismissedAction' });
      const onChange = await renderPicker();

      await openDialog();

      expect(onChange).not.toHaveBeenCalled();
    });

    test("the time dialog follows the phone's 24-hour setting", async () => {
      await renderPicker();

      await openDialog();

      expect(dialogs.RNCTimePicker.open.mock.lastCall[0]).toMatchObject({ is24Hour: true });
    });

    test('the date dialog receives the bounds', async () => {
      await renderPicker({ mode: 'date', maximumDate: VALUE });

      await openDialog();

      expect(dialogs.RNCDatePicker.open.mock.lastCall[0].maximumDate).toBe(VALUE.getTime());
    });
  },
};

describe(`on ${Platform.OS}`, suitesByPlatform[Platform.OS]);
