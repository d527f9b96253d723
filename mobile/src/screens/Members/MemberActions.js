import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { askConfirmation } from '../../components/Confirmation';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { showErrorToast, showToast } from '../../components/Toast';
import { Typography } from '../../components/Typography';
import { isOwner } from '../../domain/permissions';
import { useAccessText } from '../../hooks/useAccessText';
import { useRemoveMember, useUpdateMembership } from '../../hooks/useMembers';
import { useTheme } from '../../theme';
import { roleStyles } from '../../theme/roleStyles';

function MembershipRow({ membership, onPress }) {
  const { t } = useTranslation();
  const { describeChildren } = useAccessText();
  const changeLabel = (
    <Typography variant="control" color="accent">
      {t('people.member.change')}
    </Typography>
  );
  return (
    <Row
      icon={roleStyles[membership.role].icon}
      iconColor={roleStyles[membership.role].color}
      title={t(`people.role.${membership.role}`)}
      subtitle={describeChildren(membership)}
      trailing={onPress ? changeLabel : null}
      onPress={onPress}
    />
  );
}

export function MemberActions({
  circle,
  member,
  name,
  isSelf,
  isLastOwner,
  onEdit,
  onLeave,
  onClose,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const promotion = useUpdateMembership();
  const removal = useRemoveMember(circle.id);
  const isBusy = promotion.isPending || removal.isPending;
  const spinner = <ActivityIndicator color={colors.accent} />;

  async function confirmAndRun(question, runMutation, successMessage) {
    if (!(await askConfirmation(question))) return;
    try {
      await runMutation();
      showToast({ message: successMessage });
      onClose();
    } catch (error) {
      showErrorToast(t, error);
    }
  }

  const promoteMember = () =>
    confirmAndRun(
      {
        icon: roleStyles.owner.icon,
        title: t('people.promote.title', { name }),
        message: t('people.promote.message', { circleName: circle.name }),
        confirmLabel: t('people.promote.action'),
      },
      () => promotion.mutateAsync({ id: member.memberships[0].id, role: 'owner' }),
      t('people.promote.done', { name }),
    );

  const removeMember = () =>
    confirmAndRun(
      {
        icon: 'person-remove-outline',
        title: t('people.revoke.title', { name }),
        message: t('people.revoke.message', { circleName: circle.name }),
        confirmLabel: t('people.revoke.action'),
        isDestructive: true,
      },
      () => removal.mutateAsync(member.userId),
      t('people.revoke.done', { name }),
    );

  const leaveCircle = () => {
    onClose();
    onLeave();
  };

  return (
    <>
      <RowGroup>
        {member.memberships.map((membership) => (
          <MembershipRow
            key={membership.id}
            membership={membership}
            onPress={isLastOwner ? undefined : () => onEdit(membership.id)}
          />
        ))}
      </RowGroup>
      {isLastOwner ? (
        <Notice message={t('people.member.lastOwner')} />
      ) : (
        <RowGroup>
          {!isOwner(member) && (
            <Row
              icon={roleStyles.owner.icon}
              title={t('people.promote.action')}
              subtitle={t('people.roleDescription.owner')}
              trailing={promotion.isPending ? spinner : null}
              disabled={isBusy}
              onPress={promoteMember}
            />
          )}
          <Row
            isDestructive
            icon={isSelf ? 'exit-outline' : 'person-remove-outline'}
            title={isSelf ? t('people.leave.action') : t('people.revoke.action')}
            trailing={removal.isPending ? spinner : null}
            disabled={isBusy}
            onPress={isSelf ? leaveCircle : removeMember}
          />
        </RowGroup>
      )}
    </>
  );
}
