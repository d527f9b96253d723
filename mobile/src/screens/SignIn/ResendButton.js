import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from the moment it mounts; a new `key` starts it again. */
export function ResendButton({ isLoading, onPress }) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Reads the clock, because timers pause while the user is in the mail app.
    const endsAt = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(() => {
      setSeconds(Math.max(0, Math.round((endsAt - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      variant="text"
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      disabled={seconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
