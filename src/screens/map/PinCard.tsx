import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CategoryTile } from '../../components/CategoryTile';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Text } from '../../components/Text';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Place } from '../../domain/model/place';
import { COMPACT_FONT_SCALE, spacing } from '../../styles/tokens';
import { FloatingCard } from './FloatingCard';
import { useOpenPlace } from './useOpenPlace';
import { usePlaceSummary } from './usePlaceSummary';

interface PinCardProps {
  place: Place;
  isPartner: boolean;
  position: Coordinates | null;
}

export function PinCard({ place, isPartner, position }: PinCardProps) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const { score, summary } = usePlaceSummary(place, isPartner, position);
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <FloatingCard role="region" aria-label={t('card.label')} aria-live="polite">
      <View style={styles.row}>
        <CategoryTile category={place.category} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" {...textProps}>
            {place.name}
          </Text>
          <Text variant="caption" color="textSecondary" {...textProps}>
            {summary}
          </Text>
        </View>
        {score !== undefined && <ScoreBadge score={score} size={46} />}
      </View>
      <View style={styles.actions}>
        {!isPartner && (
          <Button
            size="compact"
            icon="add"
            label={t('card.logVisit')}
            onPress={() => navigation.navigate('LogVisit', { placeId: place.id })}
            style={styles.action}
          />
        )}
        <Button
          size="compact"
          variant="secondary"
          label={t('card.details')}
          onPress={() => openPlace(place, isPartner)}
          style={styles.action}
        />
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
