import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '../theme';
import { IconTile } from './IconTile';
import { SurfaceContext } from './Surface';
import { Typography } from './Typography';

/** A centred question, open while it is mounted. `children` are its fields and buttons. */
export function Dialog({ icon, title, message, isDestructive = false, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.center} keyboardShouldPersistTaps="handled">
          <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <View style={styles.text}>
              {icon && (
                <IconTile
                  icon={icon}
                  color={isDestructive ? 'danger' : 'accent'}
                  size="lg"
                  isRound
                />
              )}
              <Typography variant="sheetTitle" align="center" role="heading">
                {title}
              </Typography>
              {!!message && (
                <Typography color="textSecondary" align="center">
                  {message}
                </Typography>
              )}
            </View>
            <SurfaceContext value>{children}</SurfaceContext>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  text: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
}));
