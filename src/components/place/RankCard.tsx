import { View } from 'react-native';

import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radius, spacing } from '../../styles/tokens';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { ScoreBadge } from '../ScoreBadge';
import { Text } from '../Text';

const BADGE_SIZE = 52;

interface RankCardProps {
  score?: number;
  /** Shown when there is no score. */
  icon?: IconName;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

export function RankCard({ score, icon = 'bookmark', title, subtitle, onPress }: RankCardProps) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.card}>
      {score === undefined ? (
        <View style={styles.iconBadge}>
          <Icon name={icon} size={24} color="accentText" />
        </View>
      ) : (
        <ScoreBadge score={score} size={BADGE_SIZE} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  iconBadge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentContainer,
  },
  texts: { flex: 1, gap: 2 },
}));
