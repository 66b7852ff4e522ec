import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { PlaceRow } from '../../components/PlaceRow';
import { SectionTitle } from '../../components/SectionTitle';
import type { Category, Place } from '../../domain/model/place';
import { formatLocality } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';

/** The section is a list footer, which is not virtualized; RankVisited lists the rest. */
const MAX_ROW_COUNT = 10;

export function UnrankedSection({
  category,
  places,
}: {
  category: Category;
  places: readonly Place[];
}) {
  const { t } = useTranslation('ranking');
  const navigation = useNavigation();
  const rankAll = {
    label: t('unranked.rankAll', { count: places.length }),
    onPress: () => navigation.navigate('RankVisited', { category }),
  };
  return (
    <View style={styles.section}>
      <SectionTitle title={t('unranked.title')} action={places.length > 1 ? rankAll : undefined} />
      {places.slice(0, MAX_ROW_COUNT).map((place) => (
        <UnrankedRow key={place.id} place={place} />
      ))}
    </View>
  );
}

export const UnrankedRow = memo(function UnrankedRow({ place }: { place: Place }) {
  const { t } = useTranslation('ranking');
  const navigation = useNavigation();
  return (
    <PlaceRow
      name={place.name}
      category={place.category}
      subtitle={formatLocality(place)}
      onPress={() => navigation.navigate('PlaceDetails', { placeId: place.id })}
      action={
        <Button
          label={t('unranked.rank')}
          accessibilityLabel={t('unranked.rankPlace', { name: place.name })}
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('Compare', { placeId: place.id })}
          style={styles.rankButton}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  section: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  rankButton: { marginHorizontal: spacing.md },
});
