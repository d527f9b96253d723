import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { askConfirmation } from '../../components/Confirmation';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ErrorState } from '../../components/ErrorState';
import { FieldMessage } from '../../components/FieldMessage';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { showErrorToast, showToast } from '../../components/Toast';
import { useFormat } from '../../hooks/useFormat';
import { useAddPasskey, usePasskeys, useRemovePasskey } from '../../hooks/usePasskeys';
import { useArePasskeysAvailable } from '../../hooks/useSignIn';

function PasskeyRow({ passkey }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const removePasskey = useRemovePasskey();
  const name = passkey.deviceName ?? t('settings.passkeys.unnamed');

  const requestRemoval = async () => {
    const isConfirmed = await askConfirmation({
      icon: 'finger-print',
      title: t('settings.passkeys.removeTitle'),
      message: t('settings.passkeys.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removePasskey.mutateAsync(passkey.id).then(
      () => showToast({ message: t('settings.passkeys.removed') }),
      (error) => showErrorToast(t, error),
    );
  };

  const date = formatDate(Date.parse(passkey.lastUsedAt ?? passkey.createdAt));
  return (
    <Row
      icon="finger-print"
      title={name}
      subtitle={
        passkey.lastUsedAt
          ? t('settings.passkeys.lastUsedOn', { date })
          : t('settings.passkeys.addedOn', { date })
      }
      trailing={
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('settings.passkeys.remove', { name })}
          disabled={removePasskey.isPending}
          onPress={requestRemoval}
        />
      }
    />
  );
}

function PasskeyList({ query: { data: passkeys, error, refetch } }) {
  const { t } = useTranslation();
  if (!passkeys) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  if (passkeys.length === 0) {
    return (
      <EmptyState
        icon="finger-print"
        title={t('settings.passkeys.emptyTitle')}
        message={t('settings.passkeys.emptyMessage')}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </RowGroup>
      <FieldMessage hint={t('settings.passkeys.note')} />
    </>
  );
}

function AddPasskeyButton() {
  const { t } = useTranslation();
  const addPasskey = useAddPasskey();
  const confirmAdded = (passkey) => passkey && showToast({ message: t('settings.passkeys.added') });
  return (
    <>
      <ErrorNotice error={addPasskey.error} />
      <Button
        icon="add"
        label={t('settings.passkeys.add')}
        isLoading={addPasskey.isPending}
        onPress={() => addPasskey.mutate(undefined, { onSuccess: confirmAdded })}
      />
    </>
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation();
  const query = usePasskeys();
  const arePasskeysAvailable = useArePasskeysAvailable();
  return (
    <Screen
      header={<StackHeading title={t('settings.passkeys.title')} />}
      footer={query.data && arePasskeysAvailable && <AddPasskeyButton />}
    >
      <PasskeyList query={query} />
    </Screen>
  );
}
