import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { ActionSheet } from '../../components/ActionSheet';
import type { RankedPlace } from '../../domain/ranking/rankings';
import { spacing } from '../../styles/tokens';
import { RankedRow } from './RankedRow';
import { useRankingActions } from './useRankingActions';
import { useReorderHandlers } from './useReorderHandlers';

interface RankedListProps {
  rankedPlaces: RankedPlace[];
  /** False when `rankedPlaces` is only part of the category. */
  isReorderable: boolean;
  footer: ReactElement | null;
}

export function RankedList({ rankedPlaces, isReorderable, footer }: RankedListProps) {
  const { t } = useTranslation(['ranking', 'common']);
  const { movePlace, getOptions } = useRankingActions(isReorderable);
  const [sheet, setSheet] = useState<{ ranked: RankedPlace; isVisible: boolean } | null>(null);
  const openOptions = useCallback(
    (ranked: RankedPlace) => setSheet({ ranked, isVisible: true }),
    [],
  );

  const reorderHandlers = useReorderHandlers({
    onMove: (from, to) => {
      const ranked = rankedPlaces[from];
      if (ranked) movePlace(ranked.place, to);
    },
    onHold: (index) => {
      const ranked = rankedPlaces[index];
      if (ranked) openOptions(ranked);
    },
  });

  return (
    <>
      <ReorderableList
        {...reorderHandlers}
        data={rankedPlaces}
        keyExtractor={({ place }) => place.id}
        dragEnabled={isReorderable}
        renderItem={({ item }) => (
          <RankedRow
            {...item}
            isReorderable={isReorderable}
            getOptions={getOptions}
            onOpenOptions={openOptions}
          />
        )}
        ListFooterComponent={footer}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
      {sheet && (
        <ActionSheet
          isVisible={sheet.isVisible}
          title={sheet.ranked.place.name}
          message={t('options.position', {
            rank: sheet.ranked.rankIndex + 1,
            rankedCount: sheet.ranked.rankedCount,
            category: t(`common:categories.${sheet.ranked.place.category}`),
          })}
          options={getOptions(sheet.ranked)}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
