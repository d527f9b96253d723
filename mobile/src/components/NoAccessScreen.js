import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/**
 * Replaces a screen whose child or circle is no longer the user's to see. Its button pops the stack
 * to Rooms; a tab passes its own `onLeave`.
 */
export function NoAccessScreen({ title, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const popToRooms = () => navigation.popTo('Tabs', { screen: 'Rooms' });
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
          onPress={onLeave ?? popToRooms}
        />
      </EmptyState>
    </Screen>
  );
}
