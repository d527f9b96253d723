import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';

export function SettingsScreen() {
  return <Screen header={<Heading title="Settings" />} />;
}
