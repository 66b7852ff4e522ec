import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { ThemeContext } from '../../contexts/ThemeContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { lightTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface ShareSheetProps {
  isVisible: boolean;
  title: string;
  /** The name of the PNG file. */
  fileName: string;
  onClose: () => void;
  /** The card's content, which is always drawn in the light theme. */
  children: ReactNode;
}

/** Previews a card and shares it as an image. */
export function ShareSheet({ fileName, children, ...sheetProps }: ShareSheetProps) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const runAction = useGuardedAction();
  const cardRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareCard() {
    if (!cardRef.current) return;
    setIsSharing(true);
    await files.shareViewAsImage(cardRef.current, fileName).finally(() => setIsSharing(false));
  }

  const footer = (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('share.privacy')}
      </Text>
      <Button
        label={t('share.action')}
        icon="share-outline"
        isLoading={isSharing}
        onPress={() => runAction(shareCard, t('share.failed'))}
      />
    </>
  );

  return (
    <BottomSheet {...sheetProps} footer={footer}>
      <ThemeContext value={lightTheme}>
        <View style={styles.frame}>
          <View ref={cardRef} collapsable={false} style={styles.card}>
            {children}
            <View style={styles.signature}>
              <Icon name="location" size={18} color="primary" />
              <Text
                variant="heading"
                color="primary"
                allowFontScaling={false}
                style={styles.appName}
              >
                {t('appName')}
              </Text>
              <Text variant="caption" color="textSecondary" allowFontScaling={false}>
                {t('share.tagline')}
              </Text>
            </View>
          </View>
        </View>
      </ThemeContext>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The corners are rounded outside the captured view, so the image has no transparent pixels.
  frame: { overflow: 'hidden', borderRadius: radius.card, boxShadow: lightTheme.shadows.control },
  card: { backgroundColor: lightTheme.colors.surface },
  signature: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: lightTheme.colors.border,
  },
  appName: { flex: 1 },
});
