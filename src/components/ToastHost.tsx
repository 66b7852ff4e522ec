import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type Toast } from '../contexts/FeedbackContext';
import { useOverlayState } from '../contexts/OverlayState';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { MIN_TOUCH_SIZE, radius, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;
const ENTER_DURATION_MS = 180;
/** Clears both the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The keyboard would cover the toast.
    if (toast.tone === 'error') Keyboard.dismiss();
    const needsAttention = toast.tone === 'error' || toast.action || toast.onUndo;
    const timer = setTimeout(
      () => setToast(null),
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView key={toast.message} toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runAction = useGuardedAction();
  // A sheet's controls are at the bottom, so the toast moves out of their way.
  const position = useOverlayState().isOverlayOpen
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  const isError = toast.tone === 'error';
  const action = toast.onUndo ? { label: t('actions.undo'), onPress: toast.onUndo } : toast.action;

  return (
    <Animated.View
      role={isError ? 'alert' : 'status'}
      entering={FadeInDown.duration(ENTER_DURATION_MS)}
      style={[styles.toast, position]}
    >
      <View style={styles.content}>
        {isError && <Icon name="alert-circle" color="inverseAccent" />}
        <Text color="onInverseSurface" numberOfLines={4} style={styles.message}>
          {toast.message}
        </Text>
      </View>
      {action && (
        <PressableScale
          onPress={() => {
            onDismiss();
            runAction(action.onPress);
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="inverseAccent">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    borderRadius: radius.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
