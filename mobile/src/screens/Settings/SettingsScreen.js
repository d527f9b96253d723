import { useTranslation } from 'react-i18next';

import { Heading } from '../../components/Heading';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useUnsentWrites } from '../../hooks/useSyncStatus';
import { AccountSection } from './AccountSection';
import { NotificationsSection } from './NotificationsSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const unsentCount = useUnsentWrites().writes.length;
  return (
    <Screen header={<Heading title={t('settings.title')} />}>
      <ProfileCard />
      {unsentCount > 0 && (
        <RowGroup>
          <Row
            icon="cloud-upload-outline"
            title={t('settings.unsent', { count: unsentCount })}
            subtitle={t('settings.unsentHint')}
            onPress={() => navigation.navigate('UnsentWrites')}
          />
        </RowGroup>
      )}
      <PreferencesSection />
      <NotificationsSection />
      <AccountSection />
    </Screen>
  );
}
