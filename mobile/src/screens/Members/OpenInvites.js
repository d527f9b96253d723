import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { askConfirmation } from '../../components/Confirmation';
import { InviteCard } from '../../components/InviteCard';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { showErrorToast, showToast } from '../../components/Toast';
import { formatInviteCode } from '../../domain/inviteCode';
import { useAccessText } from '../../hooks/useAccessText';
import { useFormat } from '../../hooks/useFormat';
import { useCancelInvite } from '../../hooks/useInvites';
import { createUseStyles } from '../../theme';
import { roleStyles } from '../../theme/roleStyles';

function CancelInviteButton({ invite }) {
  const { t } = useTranslation();
  const cancellation = useCancelInvite();

  const cancelInvite = async () => {
    const isConfirmed = await askConfirmation({
      icon: 'close-circle-outline',
      title: t('people.cancel.title'),
      message: t('people.cancel.message', { code: formatInviteCode(invite.code) }),
      confirmLabel: t('people.cancel.action'),
      cancelLabel: t('people.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A promise, because success unmounts this button and `mutate` would drop its callbacks.
    cancellation.mutateAsync(invite.id).then(
      () => showToast({ message: t('people.cancel.done') }),
      (error) => showErrorToast(t, error),
    );
  };

  return (
    <Button
      isCompact
      variant="dangerText"
      label={t('people.cancel.action')}
      isLoading={cancellation.isPending}
      onPress={cancelInvite}
    />
  );
}

/** The newest invite as a card and the others as rows; each opens a sheet with its QR code. */
export function OpenInvites({ invites }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { joinDetails } = useFormat();
  const { describeInvite, describeExpiry } = useAccessText();
  const [selectedId, setSelectedId] = useState(null);
  const selectedInvite = invites.find(({ id }) => id === selectedId);
  const [newestInvite, ...earlierInvites] = invites;

  return (
    <>
      <InviteCard invite={newestInvite} hasQrCode={false}>
        <View style={styles.actions}>
          <Button
            isCompact
            variant="text"
            icon="qr-code-outline"
            label={t('people.invite.showQrCode')}
            onPress={() => setSelectedId(newestInvite.id)}
          />
          <CancelInviteButton key={newestInvite.id} invite={newestInvite} />
        </View>
      </InviteCard>
      {earlierInvites.length > 0 && (
        <Section title={t('people.members.otherInvites')}>
          <RowGroup>
            {earlierInvites.map((invite) => (
              <Row
                key={invite.id}
                icon={roleStyles[invite.role].icon}
                iconColor={roleStyles[invite.role].color}
                title={describeInvite(invite)}
                subtitle={joinDetails([formatInviteCode(invite.code), describeExpiry(invite)])}
                onPress={() => setSelectedId(invite.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {selectedInvite && (
        <Sheet label={describeInvite(selectedInvite)} onClose={() => setSelectedId(null)}>
          <InviteCard invite={selectedInvite} />
          <CancelInviteButton invite={selectedInvite} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
}));
