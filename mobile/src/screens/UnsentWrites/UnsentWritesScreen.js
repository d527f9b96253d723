import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { useUnsentWrites } from '../../hooks/useSyncStatus';
import { useBottomClearance } from '../../navigation/useBottomClearance';
import { createUseStyles } from '../../theme';
import { UnsentWriteCard } from './UnsentWriteCard';

const isRejected = (write) => write.syncStatus === 'rejected';

export function UnsentWritesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const { writes, retryWrite, discardWrite } = useUnsentWrites();

  if (writes.length === 0) {
    return (
      <Screen header={<StackHeading />}>
        <EmptyState
          icon="cloud-done-outline"
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={<StackHeading title={t('sync.title')} subtitle={t('sync.subtitle')} />}
    >
      <FlashList
        data={[...writes.filter(isRejected), ...writes.filter((write) => !isRejected(write))]}
        keyExtractor={(write) => `${write.kind}:${write.recordId}`}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <UnsentWriteCard write={item} onRetry={retryWrite} onDiscard={discardWrite} />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  item: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
