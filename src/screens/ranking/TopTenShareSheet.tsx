import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryCover } from '../../components/Cover';
import { ScoreBadge } from '../../components/ScoreBadge';
import { ShareSheet } from '../../components/share/ShareSheet';
import { Text } from '../../components/Text';
import type { Category } from '../../domain/model/place';
import type { RankedPlace } from '../../domain/ranking/rankings';
import { formatLocality } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';

const MAX_ROW_COUNT = 10;

interface TopTenShareSheetProps {
  isVisible: boolean;
  category: Category;
  /** The active city filter. */
  locality: string | null;
  rankedPlaces: readonly RankedPlace[];
  onClose: () => void;
}

/** Rows are numbered without the private places, so that the card shows no gap where one was. */
export function TopTenShareSheet({
  category,
  locality,
  rankedPlaces,
  ...sheetProps
}: TopTenShareSheetProps) {
  const { t } = useTranslation('ranking');
  const rows = rankedPlaces.filter(({ place }) => !place.isPrivate).slice(0, MAX_ROW_COUNT);
  return (
    <ShareSheet
      {...sheetProps}
      title={t('share.title')}
      fileName={`pinfolio-top-${category.toLowerCase()}.png`}
    >
      <CategoryCover category={category} seed={category} style={styles.cover}>
        <Text variant="overline" color="onCover" numberOfLines={1} allowFontScaling={false}>
          {locality ?? t('share.overline')}
        </Text>
        <Text variant="display" color="onCover" allowFontScaling={false}>
          {t('share.cardTitle', { places: t(`nouns.${category}.plural`) })}
        </Text>
      </CategoryCover>
      <View role="list" style={styles.rows}>
        {rows.map(({ place, score }, index) => (
          <View key={place.id} role="listitem" style={styles.row}>
            <Text
              variant="heading"
              color="accentText"
              align="center"
              allowFontScaling={false}
              style={styles.rank}
            >
              {index + 1}
            </Text>
            <View style={styles.texts}>
              <Text variant="bodyStrong" numberOfLines={1} allowFontScaling={false}>
                {place.name}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                allowFontScaling={false}
              >
                {formatLocality(place)}
              </Text>
            </View>
            <ScoreBadge score={score} size={36} />
          </View>
        ))}
      </View>
    </ShareSheet>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 104, justifyContent: 'flex-end', padding: spacing.lg },
  rows: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rank: { width: 24 },
  texts: { flex: 1 },
});
