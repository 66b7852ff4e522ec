import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { CATEGORIES, type Category } from '../../domain/model/place';
import type { Rankings } from '../../domain/ranking/rankings';
import { CATEGORY_ICONS } from '../../styles/categories';
import { spacing } from '../../styles/tokens';

/** Space kept before the selected tab, so that earlier tabs stay in view. */
const SCROLL_MARGIN = 120;

interface CategoryTabsProps {
  rankings: Rankings;
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryTabs({ rankings, value, onChange }: CategoryTabsProps) {
  const { t } = useTranslation(['ranking', 'common']);
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Partial<Record<Category, number>>>({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ChipRow ref={scrollViewRef} role="tablist" label={t('categoryTabs')} style={styles.tabs}>
      {CATEGORIES.map((category) => {
        const name = t(`common:categories.${category}`);
        const rankedCount = rankings[category].length;
        return (
          <Chip
            key={category}
            role="tab"
            icon={CATEGORY_ICONS[category]}
            label={rankedCount > 0 ? t('categoryTab', { category: name, rankedCount }) : name}
            isSelected={category === value}
            onPress={() => onChange(category)}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets((offsets) => ({ ...offsets, [category]: layout.x }))
            }
          />
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ tabs: { marginTop: spacing.sm } });
