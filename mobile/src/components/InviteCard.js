import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useAdapters } from '../adapters/AdaptersContext';
import { createInviteLink, formatInviteCode } from '../domain/inviteCode';
import { useAccessText } from '../hooks/useAccessText';
import { applyOpacity, createUseStyles, useTheme } from '../theme';
import { inviteSizes } from '../theme/inviteSizes';
import { Button } from './Button';
import { Card } from './Card';
import { showErrorToast, showToast } from './Toast';
import { Typography } from './Typography';

const BORDER_OPACITY = 0.45;

function InviteQrCode({ code }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('people.invite.qrCode')} style={styles.qrCode}>
      <QRCode
        value={createInviteLink(code)}
        size={inviteSizes.qrCode}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

/** An open invite's code, with Copy and Share. `children` are further actions. */
export function InviteCard({ invite, hasQrCode = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { share } = useAdapters();
  const { describeInvite, describeExpiry } = useAccessText();
  const formattedCode = formatInviteCode(invite.code);
  const reportError = (error) => showErrorToast(t, error);

  const copyCode = async () => {
    await Clipboard.setStringAsync(formattedCode);
    showToast({ message: t('people.invite.copied') });
  };
  const shareInvite = () =>
    share.shareText(
      t('people.invite.shareMessage', {
        code: formattedCode,
        link: createInviteLink(invite.code),
        expiry: describeExpiry(invite),
      }),
    );

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Typography variant="label" color="textSecondary" align="center" role="heading">
          {describeInvite(invite)}
        </Typography>
        <Typography
          selectable
          variant="code"
          color="accent"
          align="center"
          aria-label={t('people.invite.spokenCode', { characters: [...invite.code].join(' ') })}
        >
          {formattedCode}
        </Typography>
        <Typography variant="secondary" color="textSecondary" align="center">
          {describeExpiry(invite)}
        </Typography>
      </View>
      {hasQrCode && <InviteQrCode code={invite.code} />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('people.invite.copy')}
          onPress={() => copyCode().catch(reportError)}
          style={styles.action}
        />
        <Button
          icon="share-outline"
          label={t('people.invite.share')}
          onPress={() => shareInvite().catch(reportError)}
          style={styles.action}
        />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  card: { borderRadius: radii.tile, borderColor: applyOpacity(colors.accent, BORDER_OPACITY) },
  summary: { gap: spacing.sm },
  qrCode: {
    alignSelf: 'center',
    padding: inviteSizes.qrQuietZone,
    borderRadius: radii.card,
    backgroundColor: colors.qrBackground,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
