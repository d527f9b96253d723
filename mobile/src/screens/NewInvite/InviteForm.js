import { useTranslation } from 'react-i18next';

import { AccessFields } from '../../components/AccessFields';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FieldMessage } from '../../components/FieldMessage';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { getInviteDefaults } from '../../domain/accessForm';
import { useAccessForm } from '../../hooks/useAccessForm';
import { useCreateInvite } from '../../hooks/useInvites';
import { useActiveChildren } from '../../hooks/useSelectedChild';

export function InviteForm({ circle, requestedChildIds, onCreated }) {
  const { t } = useTranslation();
  const options = useActiveChildren().filter((child) => child.circleId === circle.id);
  const creation = useCreateInvite(circle.id);
  const { control, formState, handleSubmit } = useAccessForm(
    getInviteDefaults(options, requestedChildIds),
  );

  return (
    <Screen
      header={<StackHeading title={t('people.invite.title')} subtitle={circle.name} />}
      footer={
        <>
          <FieldMessage error={formState.errors.childIds?.message} />
          <ErrorNotice error={creation.error} />
          <Button
            label={t('people.invite.create')}
            isLoading={creation.isPending}
            onPress={handleSubmit((access) => creation.mutate(access, { onSuccess: onCreated }))}
          />
        </>
      }
    >
      <AccessFields control={control} options={options} />
      {options.length === 0 && <Notice message={t('people.invite.noChildren')} />}
    </Screen>
  );
}
