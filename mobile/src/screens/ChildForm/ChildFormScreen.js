import { NoAccessScreen } from '../../components/NoAccessScreen';
import { canEditProfile } from '../../domain/permissions';
import { useChild } from '../../hooks/useCircles';
import { EditChildForm } from './EditChildForm';
import { NewChildForm } from './NewChildForm';

export function ChildFormScreen({ route }) {
  const { childId, circleId, roomId } = route.params ?? {};
  const child = useChild(childId);
  if (!childId) return <NewChildForm initialCircleId={circleId} initialRoomId={roomId} />;
  return canEditProfile(child) ? <EditChildForm key={childId} child={child} /> : <NoAccessScreen />;
}
