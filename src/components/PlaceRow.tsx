import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Category } from '../domain/model/place';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useWidthClass } from '../hooks/useWidthClass';
import { radius, spacing } from '../styles/tokens';
import { CategoryTile } from './CategoryTile';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface PlaceRowProps {
  name: string;
  category: Category;
  subtitle?: string;
  /** Replaces the category tile. */
  leading?: ReactNode;
  /** A `Badge`: at the end of the row, or under the subtitle in a narrow window. */
  badge?: ReactNode;
  /** Read-only content at the end of the row, such as a `ScoreBadge`. */
  trailing?: ReactNode;
  /** A separate control after the row's own touch target, such as an `IconButton`. */
  action?: ReactNode;
  /** `plain` has no card of its own, for a row in a sheet or in another card. */
  variant?: 'card' | 'plain';
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PlaceRow({
  name,
  category,
  subtitle,
  leading,
  badge,
  trailing,
  action,
  variant = 'card',
  isSelected,
  onPress,
  onLongPress,
  style,
}: PlaceRowProps) {
  const styles = useStyles();
  const widthClass = useWidthClass();
  const lineCount = widthClass === 'minimal' ? 3 : 2;
  const contentStyle = [
    styles.content,
    variant === 'card' && styles.cardContent,
    Boolean(action) && styles.beforeAction,
  ];
  const content = (
    <>
      {leading ?? (widthClass !== 'minimal' && <CategoryTile category={category} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={lineCount}>
          {name}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
        {badge && widthClass !== 'regular' ? <View style={styles.badgeRow}>{badge}</View> : null}
      </View>
      {widthClass === 'regular' && badge}
      {trailing}
    </>
  );

  return (
    <View
      style={[styles.row, variant === 'card' && styles.card, isSelected && styles.selected, style]}
    >
      {onPress ? (
        <PressableScale
          role={isSelected === undefined ? 'button' : 'checkbox'}
          aria-checked={isSelected}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </PressableScale>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.card },
  card: { backgroundColor: colors.surface, boxShadow: shadows.card },
  selected: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  cardContent: { minHeight: 68, paddingVertical: spacing.md, paddingHorizontal: 14 },
  beforeAction: { paddingRight: 0 },
  badgeRow: { flexDirection: 'row', marginTop: 2 },
  texts: { flex: 1, gap: 2 },
}));
