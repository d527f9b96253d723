import { JoinForm } from './JoinForm';

export function JoinCircleScreen({ route }) {
  const code = route.params?.code;
  // The key restarts the form when another link arrives while this screen is open.
  return <JoinForm key={code} initialCode={code} />;
}
