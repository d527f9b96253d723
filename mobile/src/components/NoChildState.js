import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Fills a tab that shows one child while the user has none. */
export function NoChildState({ icon }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={icon} title={t('today.noChildTitle')} message={t('today.noChildMessage')}>
      <Button
        variant="secondary"
        label={t('common.backToRooms')}
        onPress={() => navigation.navigate('Rooms')}
      />
    </EmptyState>
  );
}
