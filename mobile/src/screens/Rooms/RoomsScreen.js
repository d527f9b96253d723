import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';

export function RoomsScreen() {
  return <Screen header={<Heading title="Rooms" />} />;
}
