import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAdapters } from '../contexts/AdaptersContext';
import { ConfirmContext, type ConfirmOptions } from '../contexts/FeedbackContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { radius, spacing } from '../styles/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function ConfirmHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useAdapters();
  // The options outlive `isVisible`, so the dialog keeps its text while it fades out.
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback((nextOptions: ConfirmOptions) => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    setIsVisible(true);
    return new Promise<boolean>((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean) {
    if (isConfirmed) haptics.play(options?.isDestructive ? 'warning' : 'decision');
    setIsVisible(false);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && (
        <Overlay isVisible={isVisible} position="center" onClose={() => closeDialog(false)}>
          <View role="alertdialog" aria-modal aria-label={options.title} style={styles.dialog}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
              <Text role="heading" variant="title" align="center">
                {options.title}
              </Text>
              {options.message ? (
                <Text color="textSecondary" align="center">
                  {options.message}
                </Text>
              ) : null}
            </ScrollView>
            <Button
              label={options.confirmLabel}
              variant={options.isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={options.cancelLabel ?? t('actions.cancel')}
              variant="neutralText"
              onPress={() => closeDialog(false)}
            />
          </View>
        </Overlay>
      )}
    </ConfirmContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    width: '86%',
    maxWidth: 360,
    maxHeight: '80%',
    alignSelf: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.sm, paddingBottom: spacing.lg },
}));
