import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { ToastClearanceContext } from '../contexts/FeedbackContext';

/** A view that ends at the bottom edge of its screen. Toasts appear above it. */
export function BottomControls(props: Omit<ViewProps, 'onLayout'>) {
  const addClearance = use(ToastClearanceContext);
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(
    () => (isFocused ? addClearance?.(tabBarHeight + height) : undefined),
    [addClearance, height, isFocused, tabBarHeight],
  );

  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
