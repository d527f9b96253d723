import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../../components/Confirmation';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { hideToast } from '../../components/Toast';
import { useFormat } from '../../hooks/useFormat';
import { usePasskeys } from '../../hooks/usePasskeys';
import { useSession } from '../../hooks/useSession';
import { useArePasskeysAvailable } from '../../hooks/useSignIn';
import { useCountUnsentWrites } from '../../hooks/useSyncStatus';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const signOut = useSession((state) => state.signOut);
  const countUnsentWrites = useCountUnsentWrites();
  const arePasskeysAvailable = useArePasskeysAvailable();
  const passkeyCount = usePasskeys().data?.length ?? 0;

  const askToSignOut = (unsentCount) =>
    askConfirmation({
      icon: 'cloud-upload-outline',
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage', { count: unsentCount }),
      confirmLabel: t('settings.signOut'),
      cancelLabel: t('settings.staySignedIn'),
    });
  const requestSignOut = async () => {
    const unsentCount = await countUnsentWrites();
    if (unsentCount > 0 && !(await askToSignOut(unsentCount))) return;
    // A toast can name a child, and its Undo needs the diary that is about to close.
    hideToast();
    await signOut();
  };

  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        {/* A lost phone's passkey can be removed from a phone that cannot make one. */}
        {(arePasskeysAvailable || passkeyCount > 0) && (
          <Row
            icon="finger-print"
            iconColor="note"
            title={t('settings.passkeys.title')}
            value={passkeyCount > 0 && formatNumber(passkeyCount)}
            onPress={() => navigation.navigate('Passkeys')}
          />
        )}
        <Row
          icon="phone-portrait-outline"
          iconColor="note"
          title={t('settings.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <Row
          icon="log-out-outline"
          iconColor="note"
          title={t('settings.signOut')}
          trailing={null}
          onPress={requestSignOut}
        />
        <Row
          icon="trash-outline"
          isDestructive
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
