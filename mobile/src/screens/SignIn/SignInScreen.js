import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';

export function SignInScreen() {
  return <Screen header={<Heading title="SignIn" />} />;
}
