import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapViewHandle } from '../../adapters/map/types';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import type { Place } from '../../domain/model/place';

interface OffscreenPlacesChipProps {
  /** The places that pass the filter, none of which is in view. */
  places: readonly Place[];
  mapRef: RefObject<MapViewHandle | null>;
}

export function OffscreenPlacesChip({ places, mapRef }: OffscreenPlacesChipProps) {
  const { t } = useTranslation('map');
  return (
    <View aria-live="polite" style={styles.container}>
      {places.length === 0 ? (
        <Badge icon="funnel" tone="accent" label={t('noMatches.title')} />
      ) : (
        <Chip
          variant="floating"
          icon="scan"
          label={t('showOffscreen', { count: places.length })}
          onPress={() => mapRef.current?.fitToPoints(places)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
