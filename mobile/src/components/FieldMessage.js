import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createUseStyles } from '../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** The line under a field: its `error` if there is one, otherwise its `hint`. */
export function FieldMessage({ error, hint }) {
  const styles = useStyles();
  useAnnouncement(error);
  if (error) {
    return (
      <View role="alert" style={styles.error}>
        <Icon name="alert-circle" size="sm" color="safety" />
        <Typography variant="secondaryStrong" color="safety">
          {error}
        </Typography>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <Typography variant="secondary" color="textSecondary">
      {hint}
    </Typography>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
