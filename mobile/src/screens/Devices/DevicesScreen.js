import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../../components/Confirmation';
import { ErrorState } from '../../components/ErrorState';
import { FieldMessage } from '../../components/FieldMessage';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { showErrorToast, showToast } from '../../components/Toast';
import { useDevices, useSignOutDevice } from '../../hooks/useDevices';
import { useFormat } from '../../hooks/useFormat';

function SignOutDeviceButton({ sessionId, name }) {
  const { t } = useTranslation();
  const signOutDevice = useSignOutDevice();

  const requestSignOut = async () => {
    const isConfirmed = await askConfirmation({
      icon: 'log-out-outline',
      title: t('settings.devices.signOutTitle', { name }),
      message: t('settings.devices.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (!isConfirmed) return;
    await signOutDevice.mutateAsync(sessionId).then(
      () => showToast({ message: t('settings.devices.signedOut', { name }) }),
      (error) => showErrorToast(t, error),
    );
  };
  return (
    <IconButton
      icon="log-out-outline"
      label={t('settings.devices.signOut', { name })}
      disabled={signOutDevice.isPending}
      onPress={requestSignOut}
    />
  );
}

function DeviceRow({ device: { id, deviceName, createdAt, isCurrent } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const name = deviceName ?? t('settings.devices.unnamed');
  const date = formatDate(Date.parse(createdAt));
  return (
    <Row
      icon="phone-portrait-outline"
      iconColor={isCurrent ? 'accent' : 'note'}
      title={name}
      subtitle={
        isCurrent ? t('settings.devices.current') : t('settings.devices.signedInOn', { date })
      }
      trailing={!isCurrent && <SignOutDeviceButton sessionId={id} name={name} />}
    />
  );
}

function DeviceList() {
  const { t } = useTranslation();
  const { data: devices, error, refetch } = useDevices();
  if (!devices) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <>
      <RowGroup>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </RowGroup>
      <FieldMessage hint={t('settings.devices.note')} />
    </>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeading title={t('settings.devices.title')} />}>
      <DeviceList />
    </Screen>
  );
}
