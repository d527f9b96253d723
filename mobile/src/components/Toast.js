import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ToastMessage from 'react-native-toast-message';

import { useIsCompact } from '../hooks/useIsCompact';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useTabBarClearance } from '../navigation/useBottomClearance';
import { createUseStyles } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { TapGuard } from './TapGuard';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const PLAIN_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;
const NO_ANIMATION = { type: 'timing', duration: 0 };

/**
 * Shows `message` above the tab bar and announces it.
 * @param {{ message: string, icon?: string, primaryAction?: { label: string, onPress: () => void },
 *   secondaryAction?: { label: string, onPress: () => void }, isError?: boolean }} toast
 */
export function showToast(toast) {
  const isLong = toast.primaryAction || toast.secondaryAction || toast.isError;
  ToastMessage.show({
    type: 'message',
    props: toast,
    visibilityTime: isLong ? ACTION_DURATION_MS : PLAIN_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showErrorToast(t, error) {
  // The library moves a toast above the keyboard only on iOS.
  Keyboard.dismiss();
  showToast({ message: getErrorMessage(t, error), isError: true });
}

export function hideToast() {
  ToastMessage.hide();
}

function runAction(action) {
  hideToast();
  action.onPress();
}

function ToastCard({ toast }) {
  const { message, icon = 'checkmark-circle', isError, primaryAction, secondaryAction } = toast;
  const styles = useStyles();
  const isStacked = useIsCompact() && !!primaryAction && !!secondaryAction;
  return (
    <View role="status" style={styles.frame}>
      <View style={[styles.toast, isStacked && styles.stacked]}>
        <View style={[styles.message, !isStacked && styles.fill]}>
          <Icon name={isError ? 'alert-circle' : icon} color={isError ? 'onToast' : 'toastIcon'} />
          <Typography variant="control" color="onToast">
            {message}
          </Typography>
        </View>
        <View style={styles.actions}>
          {secondaryAction && (
            <Touchable style={styles.secondaryAction} onPress={() => runAction(secondaryAction)}>
              <Typography variant="control" color="onToast" align="center">
                {secondaryAction.label}
              </Typography>
            </Touchable>
          )}
          {primaryAction && (
            <Button
              isCompact
              label={primaryAction.label}
              onPress={() => runAction(primaryAction)}
            />
          )}
        </View>
        <TapGuard resetKey={toast} />
      </View>
    </View>
  );
}

const toastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still reach its actions.
  message: ({ isVisible, props }) => (isVisible ? <ToastCard toast={props} /> : null),
};

export function ToastHost() {
  const bottomOffset = useTabBarClearance();
  const isMotionReduced = useReducedMotion();
  return (
    <ToastMessage
      type="message"
      config={toastConfig}
      position="bottom"
      bottomOffset={bottomOffset}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const useStyles = createUseStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  frame: { width: '100%', maxWidth: sizes.contentMaxWidth, paddingHorizontal: spacing.gutter },
  toast: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    ...shadows.floating,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  fill: { flex: 1 },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
  secondaryAction: { justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
