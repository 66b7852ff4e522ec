import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useOverlayState } from '../contexts/OverlayState';
import { createThemedStyles } from '../hooks/createThemedStyles';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 180;

/** Draws overlays above `children`, which it hides from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { isOverlayOpen } = useOverlayState();
  return (
    <Portal.Host>
      <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

interface OverlayProps {
  isVisible: boolean;
  position: 'bottom' | 'center';
  /** Called for the backdrop, for Android's back button, and when the screen loses focus. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The base of sheets and dialogs. It is drawn in a portal, not in a native modal: iOS cannot present
 * one modal while another is closing, and a native modal would cover the toasts.
 * `children` see the app's contexts, but not those of the screen, such as a form's.
 */
export function Overlay({ isVisible, position, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const { registerOverlay } = useOverlayState();
  const isMotionReduced = useReducedMotion();
  const screenNavigation = use(NavigationContext);
  // The library's default, the window's height, can leave out Android's system bars.
  const { height: frameHeight } = useSafeAreaFrame();
  // Mounting on open puts this overlay above earlier ones and first in line for the back button.
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    return registerOverlay();
  }, [isVisible, registerOverlay]);

  // A shared link or a tapped reminder opens its screen at any time, and an overlay would cover it.
  useEffect(() => {
    if (isVisible) return screenNavigation?.addListener('blur', onClose);
    return undefined;
  }, [isVisible, onClose, screenNavigation]);

  if (!isMounted) return null;
  const isSliding = position === 'bottom' && !isMotionReduced;
  return (
    <Portal>
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        useNativeDriver
        animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
        animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
        animationInTiming={ENTER_DURATION_MS}
        animationOutTiming={EXIT_DURATION_MS}
        backdropTransitionInTiming={ENTER_DURATION_MS}
        backdropTransitionOutTiming={EXIT_DURATION_MS}
        backdropOpacity={1}
        deviceHeight={frameHeight}
        customBackdrop={<Backdrop onPress={onClose} />}
        onBackButtonPress={onClose}
        onModalHide={() => setIsMounted(false)}
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          aria-hidden={!isVisible}
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.fill, styles[position], isVisible ? styles.open : styles.closing]}
        >
          {children}
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

export function Backdrop({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return <Pressable aria-hidden tabIndex={-1} onPress={() => onPress()} style={styles.backdrop} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  modal: { margin: 0 },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
