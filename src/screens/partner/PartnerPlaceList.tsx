import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/search/SearchField';
import type { Place } from '../../domain/model/place';
import { useAppSelector } from '../../store/hooks';
import { selectSharedWishlist } from '../../store/partner/partnerSelectors';
import { selectNewestPartnerPlaces } from '../../store/places/placeSelectors';
import { selectPartnerSearchMatches } from '../../store/search/searchSelectors';
import { spacing } from '../../styles/tokens';
import { applyListFilter, FILTER_NAMES, LIST_FILTERS, type FilterName } from './listFilters';
import { PartnerPlaceRow } from './PartnerPlaceRow';

/** Otherwise a place that arrives at the top would be inserted above the visible rows. */
const NO_SCROLL_ANCHORING = { disabled: true };

const renderRow = ({ item }: { item: Place }) => <PartnerPlaceRow place={item} />;

export function PartnerPlaceList({ partnerName }: { partnerName: string }) {
  const { t } = useTranslation('partner');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const [searchText, setSearchText] = useState('');
  const chipRowRef = useRef<ScrollView>(null);
  const query = useDeferredValue(searchText.trim());
  const sharedWishlist = useAppSelector(selectSharedWishlist);
  const allPlaces = useAppSelector(selectNewestPartnerPlaces);
  const matches = useAppSelector((state) => selectPartnerSearchMatches(state, query));
  const candidates = filterName === 'both' ? sharedWishlist : allPlaces;
  const places = useMemo(
    () => applyListFilter(candidates, filterName, matches),
    [candidates, filterName, matches],
  );

  function showSharedWishlist() {
    setFilterName('both');
    chipRowRef.current?.scrollToEnd();
  }

  function clearFilters() {
    chipRowRef.current?.scrollTo({ x: 0 });
    setFilterName('all');
    setSearchText('');
  }

  const hasSharedPrompt = filterName === 'all' && !query && sharedWishlist.length > 0;
  const sharedPrompt = (
    <Notice
      tone="accent"
      icon="heart"
      title={t('bothWishlists')}
      message={t('list.bothCount', { count: sharedWishlist.length })}
      action={{ label: t('list.show'), onPress: showSharedWishlist }}
      style={styles.prompt}
    />
  );
  const emptyState = (
    <EmptyState
      isCompact
      icon={LIST_FILTERS[filterName].icon ?? 'search'}
      title={t('list.noMatchTitle')}
      message={
        filterName === 'both' && !query
          ? t('list.noBothMessage', { name: partnerName })
          : t('list.noMatchMessage')
      }
      action={{ label: t('list.showAll'), onPress: clearFilters }}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <ChipRow ref={chipRowRef} role="radiogroup" label={t('list.filterLabel')}>
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            icon={LIST_FILTERS[name].icon}
            label={t(`list.filters.${name}`)}
            isSelected={name === filterName}
            onPress={() => setFilterName(name)}
          />
        ))}
      </ChipRow>
      <FlashList
        key={filterName}
        data={places}
        keyExtractor={(place) => place.id}
        renderItem={renderRow}
        ListHeaderComponent={hasSharedPrompt ? sharedPrompt : null}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  prompt: { marginBottom: 10 },
});
