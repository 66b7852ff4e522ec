import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { CATEGORIES } from '../../domain/model/place';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectUnrankedPlaces } from '../../store/ranking/rankingSelectors';
import { spacing } from '../../styles/tokens';
import { UnrankedRow } from './UnrankedSection';

export function RankVisitedScreen({ navigation, route }: StackScreenProps<'RankVisited'>) {
  const category = route.params?.category;
  const { t } = useTranslation('ranking');
  const unrankedPlaces = useAppSelector(selectUnrankedPlaces);
  // Places are grouped by category, so that consecutive questions are about similar places.
  const places = useMemo(
    () =>
      (category ? [category] : CATEGORIES).flatMap((group) =>
        unrankedPlaces.filter((place) => place.category === group),
      ),
    [category, unrankedPlaces],
  );
  const [placeId, ...nextPlaceIds] = places.map(({ id }) => id);
  const header = (
    <Header
      title={t('rankVisited.title')}
      subtitle={t('rankVisited.count', { count: places.length })}
      hasBackButton
    />
  );

  if (!placeId) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="trophy"
          title={t('rankVisited.doneTitle')}
          message={t('rankVisited.doneMessage')}
          action={{
            label: t('rankVisited.seeRankings'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Rankings', params: { category } }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          label={t('rankVisited.start')}
          icon="trophy-outline"
          onPress={() => navigation.navigate('Compare', { placeId, nextPlaceIds })}
        />
      }
    >
      <FlashList
        data={places}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <UnrankedRow place={item} />
          </View>
        )}
        ListHeaderComponent={
          <Notice message={t('rankVisited.explanation')} style={styles.notice} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
});
