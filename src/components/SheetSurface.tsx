import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { radius, spacing } from '../styles/tokens';

const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 80;

interface SheetSurfaceProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Dragging the header down calls `onClose`. */
  header: ReactNode;
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function SheetSurface({
  label,
  header,
  isFullHeight = false,
  onClose,
  children,
}: SheetSurfaceProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      style={[
        styles.sheet,
        isFullHeight && styles.fullHeight,
        { marginTop: insets.top + spacing.md, paddingBottom: Math.max(insets.bottom, spacing.md) },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    // Separates the sheet from the scrim in the dark theme.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fullHeight: { flexGrow: 1 },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.45,
  },
}));
