import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';

export function TodayScreen() {
  return <Screen header={<Heading title="Today" />} />;
}
