import { useTranslation } from 'react-i18next';

import { AccessFields } from '../../components/AccessFields';
import { Button } from '../../components/Button';
import { askConfirmation } from '../../components/Confirmation';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FieldMessage } from '../../components/FieldMessage';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { getMembershipDefaults } from '../../domain/accessForm';
import { isOwner } from '../../domain/permissions';
import { useAccessForm } from '../../hooks/useAccessForm';
import { useCircles } from '../../hooks/useCircles';
import { useDeleteMembership, useUpdateMembership } from '../../hooks/useMembers';

/** Changes one membership's role and children; `isRemovable` when the member has others. */
export function MembershipEditor({ circle, membership, isSelf, isRemovable, onCancel, onSaved }) {
  const { t } = useTranslation();
  const update = useUpdateMembership({ isOwnMembership: isSelf });
  const deletion = useDeleteMembership();
  const { control, formState, handleSubmit } = useAccessForm(getMembershipDefaults(membership));
  const options = useCircles().data.children.filter(
    (child) =>
      child.circleId === circle.id && (!child.archivedAt || membership.childIds.includes(child.id)),
  );

  const finishEditing = () => {
    showToast({ message: t('people.member.saved') });
    onSaved();
  };
  const saveMembership = handleSubmit((access) =>
    update.mutate({ id: membership.id, ...access }, { onSuccess: finishEditing }),
  );

  const deleteMembership = async () => {
    const isConfirmed = await askConfirmation({
      icon: 'remove-circle-outline',
      title: t('people.member.removeRoleTitle'),
      message: t('people.member.removeRoleMessage'),
      confirmLabel: t('people.member.removeRole'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(membership.id, { onSuccess: finishEditing });
  };

  return (
    <>
      {isOwner(membership) && <Notice message={t('people.member.endsOwnership')} />}
      <AccessFields control={control} options={options} />
      <FieldMessage error={formState.errors.childIds?.message} />
      <ErrorNotice error={update.error ?? deletion.error} />
      <Button label={t('common.save')} isLoading={update.isPending} onPress={saveMembership} />
      {isRemovable && (
        <Button
          variant="dangerText"
          label={t('people.member.removeRole')}
          isLoading={deletion.isPending}
          onPress={deleteMembership}
        />
      )}
      <Button isCompact variant="text" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
