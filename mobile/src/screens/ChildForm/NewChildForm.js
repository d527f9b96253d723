import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isOwner } from '../../domain/permissions';
import { announceDone } from '../../hooks/useAnnouncement';
import { useCircles } from '../../hooks/useCircles';
import { useServerMutation } from '../../hooks/useServer';
import { createChild } from './childRequests';
import { FormFrame } from './FormFrame';
import { CircleField, IdentityFields, RoomField } from './IdentityFields';
import { SafetyFields } from './SafetyFields';
import { useChildForm } from './useChildForm';

export function NewChildForm({ initialCircleId, initialRoomId }) {
  const { t } = useTranslation();
  const { user, circles, children } = useCircles().data;
  const [knownChildIds] = useState(() => children.map((child) => child.id));
  const ownedCircles = circles.filter(isOwner);
  const hasCircleChoice = ownedCircles.length > 1;
  const { form, openSavedChild } = useChildForm(
    {
      circleId: initialCircleId ?? (hasCircleChoice ? null : ownedCircles[0]?.id),
      roomId: initialRoomId,
    },
    { isCircleRequired: hasCircleChoice },
  );
  const circleId = useWatch({ control: form.control, name: 'circleId' });
  const mutation = useServerMutation(createChild);

  function saveChild(profile) {
    const circleName = t('rooms.circle.defaultName', { name: user.displayName });
    mutation.mutate(
      { profile, circleName, knownChildIds },
      {
        onSuccess: (child) => {
          openSavedChild(child.id);
          announceDone(t);
        },
      },
    );
  }

  return (
    <FormFrame form={form} title={t('rooms.addChild')} mutation={mutation} onSubmit={saveChild}>
      <IdentityFields />
      {hasCircleChoice && <CircleField circles={ownedCircles} />}
      <RoomField circleId={circleId} />
      <SafetyFields />
    </FormFrame>
  );
}
