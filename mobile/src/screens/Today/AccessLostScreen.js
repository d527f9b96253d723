import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function AccessLostScreen({ onContinue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveScreen = () => {
    onContinue();
    navigation.navigate('Rooms');
  };
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        title={t('errors.no_access')}
        message={t('common.noAccessMessage')}
      >
        <Button variant="secondary" label={t('common.backToRooms')} onPress={leaveScreen} />
      </EmptyState>
    </Screen>
  );
}
