import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { OfflineChip } from '../../components/OfflineChip';
import { SafetyBanner } from '../../components/SafetyBanner';
import { isParent } from '../../domain/permissions';
import { useActiveChildren } from '../../hooks/useSelectedChild';
import { createUseStyles } from '../../theme';
import { diarySizes } from '../../theme/diarySizes';
import { ChildPills } from './ChildPills';
import { ChildTitle } from './ChildTitle';

export function TodayHeader({ child }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const activeChildren = useActiveChildren();
  const maxHeight = useWindowDimensions().height * diarySizes.bannerMaxHeightRatio;
  const hasPills = isParent(child) && !child.archivedAt && activeChildren.length > 1;
  const Switcher = hasPills ? ChildPills : ChildTitle;
  const openProfile = () => navigation.navigate('ChildProfile', { childId: child.id });

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.switcher}>
          <Switcher child={child} options={activeChildren} />
          <OfflineChip />
        </View>
        <IconButton
          icon="information-circle-outline"
          label={t('today.openProfile')}
          onPress={openProfile}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar style={{ maxHeight }}>
        <SafetyBanner child={child} onPress={openProfile} style={styles.banner} />
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  switcher: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  banner: { marginTop: spacing.md },
}));
