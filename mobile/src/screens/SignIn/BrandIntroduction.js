import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { IconTile } from '../../components/IconTile';
import { Typography } from '../../components/Typography';
import { ENTRY_TYPES } from '../../domain/entryDefaults';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createUseStyles, entryIcons } from '../../theme';
import { accountSizes } from '../../theme/accountSizes';

export function BrandIntroduction() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View style={styles.introduction}>
      <BrandMark />
      <View style={styles.text}>
        <Typography variant="display" role="heading" allowFontScaling={false}>
          {t('common.appName')}
        </Typography>
        <Typography variant="lead" color="textSecondary">
          {t('signIn.tagline')}
        </Typography>
      </View>
      {!isCompact && (
        <View style={styles.entryTypes}>
          {ENTRY_TYPES.map((type) => (
            <IconTile key={type} icon={entryIcons[type]} color={type} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.sm,
  },
  text: { gap: spacing.sm, maxWidth: accountSizes.taglineMaxWidth },
  entryTypes: { flexDirection: 'row', gap: spacing.sm },
}));
