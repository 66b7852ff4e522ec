import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/session/sessionSelectors';
import { COMPACT_FONT_SCALE, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** Goes under the header of a screen that needs a connection. Renders nothing while online. */
export function OfflineBar({ message }: { message?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) return null;
  return (
    <View accessible aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} color="inverseAccent" />
      <Text
        variant="caption"
        color="onInverseSurface"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message ?? t('offline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexShrink: 1 },
}));
