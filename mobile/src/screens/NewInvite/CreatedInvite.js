import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InviteCard } from '../../components/InviteCard';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function CreatedInvite({ circle, invite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('people.invite.ready'));
  return (
    <Screen
      header={<StackHeading title={t('people.invite.ready')} subtitle={circle.name} />}
      footer={
        <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <InviteCard invite={invite} />
      <RowGroup>
        <Row
          icon="paper-plane-outline"
          iconColor="feed"
          title={t('people.invite.sendTitle')}
          subtitle={t('people.invite.sendHint')}
        />
        <Row
          icon="scan-outline"
          iconColor="diaper"
          title={t('people.invite.scanTitle')}
          subtitle={t('people.invite.scanHint')}
        />
      </RowGroup>
    </Screen>
  );
}
