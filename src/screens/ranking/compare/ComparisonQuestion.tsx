import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CategoryCover } from '../../../components/Cover';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Place } from '../../../domain/model/place';
import type { ComparisonAnswer } from '../../../domain/ranking/comparisonSearch';
import type { RankedPlace } from '../../../domain/ranking/rankings';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWidthClass } from '../../../hooks/useWidthClass';
import { formatLocality } from '../../../i18n/formatters';
import { CATEGORY_ICONS } from '../../../styles/categories';
import { COMPACT_FONT_SCALE, radius, spacing } from '../../../styles/tokens';

const COVER_HEIGHT = 132;
const SEPARATOR_SIZE = 40;

interface ComparisonQuestionProps {
  place: Place;
  reference: RankedPlace;
  progress: string;
  isJustVisited: boolean;
  onAnswer: (answer: ComparisonAnswer) => void;
  onSkip: () => void;
}

export function ComparisonQuestion({
  place,
  reference,
  progress,
  isJustVisited,
  onAnswer,
  onSkip,
}: ComparisonQuestionProps) {
  const { t } = useTranslation('ranking');
  const styles = useStyles();
  const buttonSize = useWidthClass() === 'minimal' ? 'compact' : 'regular';
  const { formatScore } = useFormatters();
  return (
    <>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="display"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('compare.title')}
        </Text>
        <Text
          aria-live="polite"
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {progress}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.column}>
          <CandidateCard place={place} onPress={() => onAnswer('better')}>
            <Badge
              tone="accent"
              icon="sparkles"
              label={t(isJustVisited ? 'compare.justVisited' : 'compare.beingRanked')}
            />
          </CandidateCard>
        </View>
        <Animated.View key={reference.place.id} entering={FadeIn} style={styles.column}>
          <CandidateCard place={reference.place} onPress={() => onAnswer('worse')}>
            <Badge
              label={t('compare.reference', {
                rank: reference.rankIndex + 1,
                score: formatScore(reference.score),
              })}
            />
          </CandidateCard>
        </Animated.View>
        <View aria-hidden style={styles.separator}>
          <Text variant="heading" allowFontScaling={false}>
            {t('compare.or')}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label={t('compare.tie')}
          variant="secondary"
          size={buttonSize}
          onPress={() => onAnswer('tie')}
          style={styles.column}
        />
        <Button
          label={t('compare.skip')}
          variant="neutralText"
          size={buttonSize}
          onPress={onSkip}
          style={styles.column}
        />
      </View>
    </>
  );
}

interface CandidateCardProps {
  place: Place;
  onPress: () => void;
  /** A badge under the name. */
  children: ReactNode;
}

function CandidateCard({ place, onPress, children }: CandidateCardProps) {
  const { t } = useTranslation('ranking');
  const styles = useStyles();
  return (
    <Card
      aria-label={t('compare.choose', { name: place.name })}
      onPress={onPress}
      style={styles.card}
    >
      <CategoryCover category={place.category} seed={place.id} style={styles.cover}>
        <Icon name={CATEGORY_ICONS[place.category]} size={46} color="onCover" />
      </CategoryCover>
      <View style={styles.details}>
        <Text variant="heading" numberOfLines={3} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {place.name}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatLocality(place)}
        </Text>
        <View style={styles.badge}>{children}</View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  titles: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  card: { flexGrow: 1, padding: 0 },
  cover: {
    height: COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  details: { flexGrow: 1, padding: spacing.md },
  badge: { flexDirection: 'row', marginTop: 'auto', paddingTop: spacing.sm },
  separator: {
    position: 'absolute',
    top: (COVER_HEIGHT - SEPARATOR_SIZE) / 2,
    left: '50%',
    width: SEPARATOR_SIZE,
    height: SEPARATOR_SIZE,
    marginLeft: -SEPARATOR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
