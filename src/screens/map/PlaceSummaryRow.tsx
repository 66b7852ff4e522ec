import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { PlaceRow } from '../../components/PlaceRow';
import { ScoreBadge } from '../../components/ScoreBadge';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Place } from '../../domain/model/place';
import { useAppSelector } from '../../store/hooks';
import { selectIsPartnerPlace } from '../../store/map/mapSelectors';
import { spacing } from '../../styles/tokens';
import { usePlaceSummary } from './usePlaceSummary';

interface PlaceSummaryRowProps {
  place: Place;
  position: Coordinates | null;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: (place: Place, isPartner: boolean) => void;
  onLongPress?: (place: Place) => void;
}

export const PlaceSummaryRow = memo(function PlaceSummaryRow(props: PlaceSummaryRowProps) {
  const { place, position, isSelected, onPress, onLongPress } = props;
  const isPartner = useAppSelector((state) => selectIsPartnerPlace(state, place));
  const { score, summary } = usePlaceSummary(place, isPartner, position);

  function renderTrailing() {
    if (isSelected) return <Icon name="checkmark-circle" size={26} color="primary" />;
    if (isSelected === false) return <Icon name="ellipse-outline" size={26} color="outline" />;
    if (score !== undefined) return <ScoreBadge score={score} />;
    return place.status === 'wishlist' && <Icon name="bookmark" color="accent" />;
  }

  return (
    <PlaceRow
      name={place.name}
      category={place.category}
      subtitle={summary}
      trailing={renderTrailing()}
      isSelected={isSelected}
      onPress={() => onPress(place, isPartner)}
      onLongPress={onLongPress && (() => onLongPress(place))}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({ row: { marginBottom: spacing.sm } });
