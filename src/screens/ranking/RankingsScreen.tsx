import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../contexts/FeedbackContext';
import { CATEGORIES } from '../../domain/model/place';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectRankings } from '../../store/ranking/rankingSelectors';
import { spacing } from '../../styles/tokens';
import { CategoryTabs } from './CategoryTabs';
import { LocalitySheet } from './LocalitySheet';
import { RankedList } from './RankedList';
import { TopTenShareSheet } from './TopTenShareSheet';
import { UnrankedSection } from './UnrankedSection';
import { useCategoryRanking } from './useCategoryRanking';

export function RankingsScreen({ navigation, route }: TabScreenProps<'Rankings'>) {
  const { t } = useTranslation('ranking');
  const showToast = useToast();
  const rankings = useAppSelector(selectRankings);
  const [initialCategory] = useState(
    () => CATEGORIES.find((candidate) => rankings[candidate].length > 0) ?? CATEGORIES[0],
  );
  const category = route.params?.category ?? initialCategory;
  const { rankedPlaces, unrankedPlaces, localities, locality, setLocality } =
    useCategoryRanking(category);
  const [openSheet, setOpenSheet] = useState<'filter' | 'share' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const totalCount = Object.values(rankings).reduce((sum, ranking) => sum + ranking.length, 0);

  function openShareSheet() {
    if (rankedPlaces.some(({ place }) => !place.isPrivate)) setOpenSheet('share');
    else showToast({ message: t('share.nothingToShare') });
  }

  const headerActions = (
    <>
      {localities.length > 1 && (
        <IconButton
          variant="header"
          icon={locality ? 'funnel' : 'funnel-outline'}
          label={t('cityFilter.title')}
          onPress={() => setOpenSheet('filter')}
        />
      )}
      <IconButton
        variant="header"
        icon="share-outline"
        label={t('share.title')}
        onPress={openShareSheet}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('title')}
          subtitle={t('rankedCount', { count: totalCount })}
          actions={headerActions}
        />
      }
    >
      <CategoryTabs
        rankings={rankings}
        value={category}
        onChange={(nextCategory) => navigation.setParams({ category: nextCategory })}
      />
      {locality && (
        <Notice
          icon="funnel"
          title={locality}
          message={t('cityFilter.active')}
          action={{ label: t('cityFilter.clear'), onPress: () => setLocality(null) }}
          style={styles.filterNotice}
        />
      )}
      {rankedPlaces.length + unrankedPlaces.length > 0 ? (
        <RankedList
          key={`${category} ${locality}`}
          rankedPlaces={rankedPlaces}
          isReorderable={!locality}
          footer={
            unrankedPlaces.length > 0 ? (
              <UnrankedSection category={category} places={unrankedPlaces} />
            ) : null
          }
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            category={category}
            title={t('empty.title')}
            message={t('empty.message', { places: t(`nouns.${category}.plural`) })}
            action={{
              label: t('empty.action', { place: t(`nouns.${category}.singular`) }),
              icon: 'search',
              onPress: () => navigation.navigate('Map', { isSearchFocused: true }),
            }}
          />
        </ScrollView>
      )}
      <LocalitySheet
        isVisible={openSheet === 'filter'}
        localities={localities}
        value={locality}
        onChange={setLocality}
        onClose={closeSheet}
      />
      <TopTenShareSheet
        isVisible={openSheet === 'share'}
        category={category}
        locality={locality}
        rankedPlaces={rankedPlaces}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterNotice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  empty: { flexGrow: 1, paddingBottom: spacing.xxl },
});
