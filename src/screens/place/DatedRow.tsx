import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, spacing } from '../../styles/tokens';

const TILE_SIZE = 50;

interface DatedRowProps {
  /** An instant, or a calendar date without `timeZone`. */
  date: string;
  timeZone?: string;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

/** A row that starts with a calendar tile, for an event or a visit. */
export function DatedRow({ date, timeZone, title, subtitle, onPress }: DatedRowProps) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const content = (
    <>
      <View aria-hidden style={styles.tile}>
        <Text variant="overline" color="primary" maxFontSizeMultiplier={1}>
          {formatDate(date, 'month', timeZone)}
        </Text>
        <Text variant="heading" color="primary" maxFontSizeMultiplier={1}>
          {formatDate(date, 'day', timeZone)}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: radius.tile,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: 2 },
}));
