import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a pushed screen whose child or circle is no longer the user's to see. */
export function NoAccessScreen({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        title={title ?? t('errors.no_access')}
        message={t('common.noAccessMessage')}
      >
        <Button
          variant="secondary"
          label={t('common.backToRooms')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Rooms' })}
        />
      </EmptyState>
    </Screen>
  );
}
