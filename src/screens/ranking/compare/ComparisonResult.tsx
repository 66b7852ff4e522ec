import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button } from '../../../components/Button';
import { CategoryCover } from '../../../components/Cover';
import { ScoreBadge } from '../../../components/ScoreBadge';
import { Text } from '../../../components/Text';
import type { Place } from '../../../domain/model/place';
import type { RankedPlace } from '../../../domain/ranking/rankings';
import { radius, spacing } from '../../../styles/tokens';

interface ComparisonResultProps {
  place: Place;
  ranking: readonly RankedPlace[];
  remainingCount: number;
  onNext: () => void;
  onShowRanking: () => void;
  onClose: () => void;
}

export function ComparisonResult({
  place,
  ranking,
  remainingCount,
  onNext,
  onShowRanking,
  onClose,
}: ComparisonResultProps) {
  const { t } = useTranslation(['ranking', 'common']);
  const rank = ranking.find((ranked) => ranked.place.id === place.id);
  if (!rank) return null;

  function describeNeighbors(rankIndex: number): string {
    const better = ranking[rankIndex - 1]?.place.name;
    const worse = ranking[rankIndex + 1]?.place.name;
    if (better && worse) return t('result.between', { better, worse });
    if (better) return t('result.last', { better });
    if (worse) return t('result.best', { worse });
    return t('result.first', { places: t(`nouns.${place.category}.plural`) });
  }

  return (
    <>
      <CategoryCover category={place.category} seed={place.id} style={styles.cover}>
        <Animated.View entering={ZoomIn} style={styles.score}>
          <ScoreBadge score={rank.score} size={104} coverCategory={place.category} />
        </Animated.View>
        <Text role="heading" variant="title" color="onCover" align="center" numberOfLines={3}>
          {place.name}
        </Text>
        <Text aria-live="polite" variant="bodyStrong" color="onCover" align="center">
          {t('options.position', {
            rank: rank.rankIndex + 1,
            rankedCount: rank.rankedCount,
            category: t(`common:categories.${place.category}`),
          })}
        </Text>
      </CategoryCover>
      <Text color="textSecondary" align="center" numberOfLines={4}>
        {describeNeighbors(rank.rankIndex)}
      </Text>
      {remainingCount > 0 ? (
        <View style={styles.actions}>
          <Button label={t('result.next', { count: remainingCount })} onPress={onNext} />
          <Button label={t('result.stop')} variant="neutralText" onPress={onClose} />
        </View>
      ) : (
        <View style={styles.actions}>
          <Button label={t('common:actions.done')} onPress={onClose} />
          <Button label={t('result.seeRanking')} variant="text" onPress={onShowRanking} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, borderRadius: radius.card },
  score: { marginBottom: spacing.sm },
  actions: { gap: spacing.xs },
});
