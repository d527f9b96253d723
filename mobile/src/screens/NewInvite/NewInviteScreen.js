import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoAccessScreen } from '../../components/NoAccessScreen';
import { isOwner } from '../../domain/permissions';
import { useCircles } from '../../hooks/useCircles';
import { CreatedInvite } from './CreatedInvite';
import { InviteForm } from './InviteForm';

export function NewInviteScreen({ route }) {
  const { t } = useTranslation();
  const { circleId, childIds } = route.params;
  const circle = useCircles().data.circles.find(({ id }) => id === circleId);
  const [invite, setInvite] = useState(null);

  if (!isOwner(circle)) return <NoAccessScreen title={t('people.invite.ownersOnly')} />;
  if (invite) return <CreatedInvite circle={circle} invite={invite} />;
  return <InviteForm circle={circle} requestedChildIds={childIds} onCreated={setInvite} />;
}
