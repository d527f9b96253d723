import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { getEditableProfileFields, isOwner } from '../../domain/permissions';
import { useServerMutation } from '../../hooks/useServer';
import { updateChild } from './childRequests';
import { ConflictScreen } from './ConflictScreen';
import { FormFrame } from './FormFrame';
import { IdentityFields, RoomField } from './IdentityFields';
import { getChanges } from './profileChanges';
import { SafetyFields } from './SafetyFields';
import { useChildForm } from './useChildForm';

export function EditChildForm({ child }) {
  const { t } = useTranslation();
  const [base] = useState(child);
  const [conflict, setConflict] = useState(null);
  const { form, openSavedChild } = useChildForm(base);
  const mutation = useServerMutation(updateChild);

  // The user's own save also raises the version.
  const isOutdated = child.version !== base.version && mutation.isIdle;

  function handleResult(nextConflict) {
    if (nextConflict) {
      setConflict(nextConflict);
      return;
    }
    openSavedChild(child.id);
    showToast({ message: t('child.form.saved') });
  }

  function saveChanges(seenChild, changes) {
    if (Object.keys(changes).length === 0) openSavedChild(child.id);
    else mutation.mutate({ base: seenChild, changes }, { onSuccess: handleResult });
  }

  if (conflict) {
    return (
      <ConflictScreen
        key={conflict.latest.version}
        conflicts={conflict.conflicts}
        mutation={mutation}
        onSave={(values) => saveChanges(conflict.latest, { ...conflict.changes, ...values })}
        onBack={() => setConflict(null)}
      />
    );
  }
  return (
    <FormFrame
      form={form}
      title={t('child.form.editTitle')}
      subtitle={child.name}
      notice={isOutdated && <Notice message={t('child.form.changedElsewhere')} />}
      mutation={mutation}
      onSubmit={(profile) =>
        saveChanges(base, getChanges(base, profile, getEditableProfileFields(child)))
      }
    >
      {isOwner(child) && (
        <>
          <IdentityFields />
          <RoomField circleId={child.circleId} />
        </>
      )}
      <SafetyFields />
    </FormFrame>
  );
}
