import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryCover } from '../../components/Cover';
import { Text } from '../../components/Text';
import { formatCalendarDate } from '../../domain/calendarDate';
import type { DatePlan } from '../../domain/model/datePlan';
import type { Place } from '../../domain/model/place';
import { formatLocality } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectPlaceVisits } from '../../store/visits/visitSelectors';
import { spacing } from '../../styles/tokens';

interface ReviewPlaceCardProps {
  place: Place;
  plan: DatePlan;
}

export function ReviewPlaceCard({ place, plan }: ReviewPlaceCardProps) {
  const { t } = useTranslation(['dates', 'common']);
  const navigation = useNavigation();
  const visits = useAppSelector((state) => selectPlaceVisits(state, place.id));
  const isLogged = visits.some(
    (visit) => visit.reviewed && visit.date >= formatCalendarDate(plan.plannedFor),
  );

  return (
    <Card style={styles.card}>
      <CategoryCover category={place.category} seed={place.id} style={styles.cover}>
        <Text variant="overline" color="onCover">
          {t(`common:categories.${place.category}`)}
        </Text>
        <Text role="heading" variant="title" color="onCover" numberOfLines={3}>
          {place.name}
        </Text>
        <Text variant="caption" color="onCover">
          {formatLocality(place)}
        </Text>
      </CategoryCover>
      <View style={styles.actions}>
        {isLogged ? (
          <Badge label={t('review.logged')} icon="checkmark-circle" style={styles.badge} />
        ) : (
          <Button
            label={t('review.log')}
            accessibilityLabel={t('review.logPlace', { name: place.name })}
            icon="add"
            onPress={() =>
              navigation.navigate('LogVisit', { placeId: place.id, datePlanId: plan.id })
            }
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { minHeight: 132, justifyContent: 'flex-end', padding: spacing.lg },
  actions: { padding: spacing.md },
  badge: { alignSelf: 'flex-start' },
});
