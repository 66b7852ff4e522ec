import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastClearanceContext, ToastContext, type Toast } from '../contexts/FeedbackContext';
import { useOverlayState } from '../contexts/OverlayState';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { MIN_TOUCH_SIZE, radius, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;
const ENTER_DURATION_MS = 180;
/** Clears the tab bar. */
const MIN_BOTTOM_OFFSET = 64;

export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [clearances, setClearances] = useState<readonly { height: number }[]>([]);

  const addClearance = useCallback((height: number) => {
    const clearance = { height };
    setClearances((others) => [...others, clearance]);
    return () => setClearances((all) => all.filter((other) => other !== clearance));
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.tone === 'error' || toast.action || toast.onUndo;
    const timer = setTimeout(
      () => setToast(null),
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastClearanceContext value={addClearance}>{children}</ToastClearanceContext>
      {toast && (
        <ToastView
          key={toast.message}
          toast={toast}
          clearance={Math.max(0, ...clearances.map(({ height }) => height))}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

interface ToastViewProps {
  toast: Toast;
  /** The height of the controls at the bottom of the screen. */
  clearance: number;
  onDismiss: () => void;
}

function ToastView({ toast, clearance, onDismiss }: ToastViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runAction = useGuardedAction();
  const { isOverlayOpen } = useOverlayState();
  const isKeyboardVisible = useIsKeyboardVisible();
  const position =
    isOverlayOpen || isKeyboardVisible
      ? { top: insets.top + spacing.sm }
      : { bottom: Math.max(clearance, insets.bottom + MIN_BOTTOM_OFFSET) + spacing.sm };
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
