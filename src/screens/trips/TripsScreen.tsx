import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import type { Trip } from '../../domain/model/trip';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectGroupedTrips } from '../../store/trips/tripSelectors';
import { spacing } from '../../styles/tokens';
import { TripCard } from './TripCard';

const SECTIONS = ['upcoming', 'past'] as const;

type Row = (typeof SECTIONS)[number] | Trip;

export function TripsScreen({ navigation }: TabScreenProps<'Trips'>) {
  const { t } = useTranslation('trips');
  const today = useToday();
  const groups = useAppSelector((state) => selectGroupedTrips(state, today));
  const rows = SECTIONS.flatMap((section): Row[] =>
    groups[section].length > 0 ? [section, ...groups[section]] : [],
  );
  const header = <Header title={t('list.title')} subtitle={t('list.subtitle')} />;
  const planAction = {
    label: t('list.plan'),
    icon: 'add',
    onPress: () => navigation.navigate('TripPlanner'),
  } as const;

  if (rows.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="car"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={planAction}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<Button {...planAction} />} isScrollable={false}>
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {typeof item === 'string' ? (
              <SectionTitle title={t(`list.${item}`)} />
            ) : (
              <TripCard
                trip={item}
                onPress={() => navigation.navigate('TripPlanner', { tripId: item.id })}
              />
            )}
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
