import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { Notice } from './Notice';

/** Says why an action failed. Renders nothing without an `error`. */
export function ErrorNotice({ error }) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(t, error) : null;
  useAnnouncement(message);
  if (!message) return null;
  const icon = error.code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <Notice role="alert" icon={icon} color="safety" message={message} />;
}
