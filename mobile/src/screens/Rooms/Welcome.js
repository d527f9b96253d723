import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import limits from '../../api/limits.json';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { DiaryNotices } from '../../components/DiaryNotices';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { OfflineChip } from '../../components/OfflineChip';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useCurrentUser } from '../../hooks/useCircles';
import { useBottomInset } from '../../navigation/useBottomClearance';
import { createUseStyles, useTheme } from '../../theme';
import { CHILD_ICON, INVITE_CODE_ICON } from './icons';

function ChoiceCard({ icon, color, title, hint, onPress }) {
  const styles = useStyles();
  return (
    <Card style={styles.choice} onPress={onPress}>
      <IconTile icon={icon} color={color} size="lg" />
      <View style={styles.choiceText}>
        <Typography variant="cardTitle">{title}</Typography>
        <Typography variant="secondary" color="textSecondary">
          {hint}
        </Typography>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Card>
  );
}

/** Rooms for a user with no memberships. The tab bar is hidden, so it has its own Settings button. */
export function Welcome() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const paddingBottom = useBottomInset() + spacing.xl;
  const { displayName } = useCurrentUser();
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen
      header={<Heading leading={<OfflineChip />} trailing={settingsButton} />}
      contentStyle={{ paddingBottom }}
    >
      <DiaryNotices />
      <View style={styles.greeting}>
        <BrandMark />
        <Typography variant="title" align="center" role="heading" style={styles.title}>
          {t('rooms.welcome.title', { name: displayName })}
        </Typography>
        <Typography color="textSecondary" align="center">
          {t('rooms.welcome.message')}
        </Typography>
      </View>
      <ChoiceCard
        icon={CHILD_ICON}
        color="accent"
        title={t('rooms.addChild')}
        hint={t('rooms.welcome.addChildHint')}
        onPress={() => navigation.navigate('ChildForm', {})}
      />
      <ChoiceCard
        icon={INVITE_CODE_ICON}
        color="feed"
        title={t('rooms.enterCode')}
        hint={t('rooms.welcome.enterCodeHint', { length: limits.inviteCodeLength })}
        onPress={() => navigation.navigate('JoinCircle', {})}
      />
    </Screen>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  greeting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  title: { alignSelf: 'stretch', marginTop: spacing.lg },
  choice: { flexDirection: 'row', alignItems: 'center' },
  choiceText: { flex: 1 },
}));
