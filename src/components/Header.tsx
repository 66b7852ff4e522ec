import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWidthClass } from '../hooks/useWidthClass';
import { COMPACT_FONT_SCALE, spacing } from '../styles/tokens';
import { BrandCover } from './Cover';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A longer title wraps beside the buttons or on a small phone, so it is set smaller there. */
const LONG_TITLE_LENGTH = 16;

interface HeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Replaces the back button's default, `navigation.goBack()`. */
  onBack?: () => void;
  /** `IconButton`s with the `header` variant. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, hasBackButton = false, onBack, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCrowded = useWidthClass() !== 'regular' || Boolean(actions);
  const stackTitleVariant = isCrowded && title.length > LONG_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <BrandCover
      style={[styles.header, { paddingTop: Math.max(insets.top, spacing.md) + spacing.xs }]}
    >
      {hasBackButton && (
        <IconButton
          variant="header"
          icon="arrow-back"
          label={t('actions.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={hasBackButton ? stackTitleVariant : 'display'}
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </BrandCover>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, minHeight: 52, justifyContent: 'center' },
  subtitle: { fontSize: 14, lineHeight: 19 },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
