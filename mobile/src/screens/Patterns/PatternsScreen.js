import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';

export function PatternsScreen() {
  return <Screen header={<Heading title="Patterns" />} />;
}
