import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../components/Toast';
import { useCurrentUser } from '../../hooks/useCircles';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUpdateProfile } from '../../hooks/useProfile';
import { entryIcons } from '../../theme';
import { SwitchRow } from './SwitchRow';

const TOPICS = [
  { topic: 'feed', icon: entryIcons.feed, iconColor: 'feed' },
  { topic: 'sleep', icon: entryIcons.sleep, iconColor: 'sleep' },
  { topic: 'med', icon: entryIcons.med, iconColor: 'med' },
  { topic: 'handoff', icon: 'swap-horizontal', iconColor: 'diaper' },
];

/** Flips at the tap, and back if the server can't be told. */
function TopicRow({ topic, onOptIn, ...rowProps }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const { notifyPrefs } = updateProfile.isPending ? updateProfile.variables : user;

  const saveChoice = (isOn) => {
    updateProfile.mutate(
      { notifyPrefs: { [topic]: isOn } },
      { onError: (error) => showErrorToast(t, error) },
    );
    if (isOn) onOptIn();
  };
  return (
    <SwitchRow
      title={t(`settings.notifications.${topic}`)}
      isOn={notifyPrefs[topic]}
      onChange={saveChoice}
      {...rowProps}
    />
  );
}

function PermissionNote({ message, actionLabel, onAction }) {
  return (
    <>
      <Notice icon="notifications-off-outline" color="textSecondary" message={message} />
      <Button variant="text" isCompact label={actionLabel} onPress={onAction} />
    </>
  );
}

export function NotificationsSection() {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();
  const isOptedIn = Object.values(useCurrentUser().notifyPrefs).some(Boolean);
  const requestIfUndetermined = () => permission === 'undetermined' && requestPermission();

  return (
    <Section title={t('settings.notifications.title')}>
      <RowGroup>
        {TOPICS.map((topicProps) => (
          <TopicRow key={topicProps.topic} onOptIn={requestIfUndetermined} {...topicProps} />
        ))}
      </RowGroup>
      <FieldMessage hint={t('settings.notifications.note')} />
      {permission === 'denied' && (
        <PermissionNote
          message={t('settings.notifications.denied')}
          actionLabel={t('settings.notifications.openSettings')}
          onAction={notifications.openSystemSettings}
        />
      )}
      {permission === 'undetermined' && isOptedIn && (
        <PermissionNote
          message={t('settings.notifications.notAsked')}
          actionLabel={t('settings.notifications.allow')}
          onAction={requestPermission}
        />
      )}
    </Section>
  );
}
