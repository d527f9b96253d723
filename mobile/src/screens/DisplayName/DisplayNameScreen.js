import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';

export function DisplayNameScreen() {
  return <Screen header={<Heading title="DisplayName" />} />;
}
