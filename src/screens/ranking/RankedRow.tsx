import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { ActionSheetOption } from '../../components/ActionSheet';
import { Card } from '../../components/Card';
import { CategoryCover } from '../../components/Cover';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Text } from '../../components/Text';
import type { RankedPlace } from '../../domain/ranking/rankings';
import { useFormatters } from '../../hooks/useFormatters';
import { formatLocality, joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectPlaceVisits } from '../../store/visits/visitSelectors';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';

const ROW_DRAG_DELAY_MS = 350;
const HANDLE_DRAG_DELAY_MS = 60;

interface RankedRowProps extends RankedPlace {
  isReorderable: boolean;
  getOptions: (rankedPlace: RankedPlace) => ActionSheetOption[];
  onOpenOptions: (rankedPlace: RankedPlace) => void;
}

export const RankedRow = memo(function RankedRow({
  isReorderable,
  getOptions,
  onOpenOptions,
  ...ranked
}: RankedRowProps) {
  const { place, rankIndex, score } = ranked;
  const { t } = useTranslation('ranking');
  const navigation = useNavigation();
  const { formatScore } = useFormatters();
  const startDrag = useReorderableDrag();
  const options = getOptions(ranked);
  const openOptions = () => onOpenOptions(ranked);
  const isNumberOne = rankIndex === 0;

  const controls = (
    <>
      <PressableScale
        aria-label={t('rowLabel', {
          rank: rankIndex + 1,
          name: place.name,
          score: formatScore(score),
        })}
        accessibilityActions={options.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          options.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={() => navigation.navigate('PlaceDetails', { placeId: place.id })}
        onLongPress={isReorderable ? startDrag : openOptions}
        delayLongPress={ROW_DRAG_DELAY_MS}
        style={[styles.content, isNumberOne && styles.numberOneContent]}
      >
        {isNumberOne ? <NumberOneContent {...ranked} /> : <RowContent {...ranked} />}
      </PressableScale>
      <PressableScale
        aria-label={t('options.open', { name: place.name })}
        onPress={openOptions}
        onLongPress={isReorderable ? startDrag : undefined}
        delayLongPress={HANDLE_DRAG_DELAY_MS}
        style={styles.handle}
      >
        <Icon
          name={isReorderable ? 'reorder-two-outline' : 'ellipsis-horizontal'}
          size={22}
          color={isNumberOne ? 'onCover' : 'textSecondary'}
        />
      </PressableScale>
    </>
  );

  return (
    <View style={styles.cell}>
      {isNumberOne ? (
        <CategoryCover category={place.category} seed={place.id} style={styles.row}>
          {controls}
        </CategoryCover>
      ) : (
        <Card style={styles.row}>{controls}</Card>
      )}
    </View>
  );
});

function NumberOneContent({ place, score }: RankedPlace) {
  const { t } = useTranslation('ranking');
  const visitCount = useAppSelector((state) => selectPlaceVisits(state, place.id).length);
  return (
    <>
      <View style={styles.texts}>
        <View style={styles.overline}>
          <Icon name="trophy" size={13} color="onCover" />
          <Text
            variant="overline"
            color="onCover"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.texts}
          >
            {t('numberOne')}
          </Text>
        </View>
        <Text
          variant="title"
          color="onCover"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {place.name}
        </Text>
        <Text variant="caption" color="onCover" numberOfLines={2}>
          {joinDetails(
            formatLocality(place),
            visitCount > 0 && t('visitCount', { count: visitCount }),
          )}
        </Text>
      </View>
      <ScoreBadge score={score} size={56} coverCategory={place.category} />
    </>
  );
}

function RowContent({ place, rankIndex, score }: RankedPlace) {
  const locality = formatLocality(place);
  return (
    <>
      <Text
        variant="title"
        color="accentText"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.rank}
      >
        {rankIndex + 1}
      </Text>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {place.name}
        </Text>
        {locality ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {locality}
          </Text>
        ) : null}
      </View>
      <ScoreBadge score={score} />
    </>
  );
}

const styles = StyleSheet.create({
  // The gap is part of the cell, because the list measures cells to place a dragged row.
  cell: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
  row: { flexDirection: 'row', padding: 0, borderRadius: radius.card },
  content: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  numberOneContent: { minHeight: 110, paddingLeft: spacing.lg },
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  rank: { minWidth: 26 },
  texts: { flex: 1, gap: 2 },
  overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
