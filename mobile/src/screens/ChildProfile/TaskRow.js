import { ActivityIndicator } from 'react-native';

import { Row } from '../../components/Row';
import { useTheme } from '../../theme';

/** A Row that starts a request, and shows a spinner while it is pending. */
export function TaskRow({ isPending, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <Row
      aria-busy={isPending}
      disabled={isPending}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      {...rowProps}
    />
  );
}
