import { Pill } from '../components/Pill';

const ICONS_BY_MODE = { date: 'calendar-outline', time: 'time-outline' };

/** Shows the chosen date or time where the platform's picker is a dialog and not a control. */
export function PickerButton({ mode, ...pillProps }) {
  return <Pill role="button" icon={ICONS_BY_MODE[mode]} {...pillProps} />;
}
