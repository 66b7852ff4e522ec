import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../styles/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetSurface } from './SheetSurface';
import { Text } from './Text';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False gives `children` an unpadded area of full height, for a list or a map. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.fill}
      >
        {title}
      </Text>
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </View>
  );
  return (
    <Overlay isVisible={isVisible} position="bottom" onClose={onClose}>
      <SheetSurface label={title} header={header} isFullHeight={!isScrollable} onClose={onClose}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SheetSurface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
