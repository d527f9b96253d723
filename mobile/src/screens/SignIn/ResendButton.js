import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Typography } from '../../components/Typography';
import { createUseStyles } from '../../theme';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from the moment it mounts; a new `key` starts it again. */
export function ResendButton({ isLoading, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Reads the clock, because timers pause while the user is in the mail app.
    const endsAt = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(() => {
      setSeconds(Math.max(0, Math.round((endsAt - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, []);

  if (seconds === 0) {
    return (
      <Button variant="text" label={t('signIn.resend')} isLoading={isLoading} onPress={onPress} />
    );
  }
  return (
    <View style={styles.countdown}>
      <Typography color="textSecondary" align="center" isTabular>
        {t('signIn.resendIn', { seconds })}
      </Typography>
    </View>
  );
}

const useStyles = createUseStyles(({ sizes }) => ({
  countdown: { minHeight: sizes.control, justifyContent: 'center' },
}));
