import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pin } from '../../components/map/Pin';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Place } from '../../domain/model/place';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppSelector } from '../../store/hooks';
import { selectIsPartnerPlace } from '../../store/map/mapSelectors';
import { radius } from '../../styles/tokens';
import type { PinSelection } from './AtlasMap';

const CLUSTER_SIZE = 40;
const CLUSTER_HALO_SIZE = 50;
const THOUSAND = 1_000;

interface PlaceMarkerProps {
  place: Place;
  isSelected: boolean;
  onSelect: (selection: PinSelection) => void;
}

export const PlaceMarker = memo(function PlaceMarker({
  place,
  isSelected,
  onSelect,
}: PlaceMarkerProps) {
  const { t } = useTranslation(['map', 'common']);
  const { isDark } = useTheme();
  const { MapMarker, haptics } = useAdapters();
  const isPartner = useAppSelector((state) => selectIsPartnerPlace(state, place));
  const { id, name, category, status } = place;
  return (
    <MapMarker
      id={id}
      lat={place.lat}
      lon={place.lon}
      accessibilityLabel={t(isPartner ? 'pins.partner' : 'pins.own', {
        name,
        category: t(`common:categories.${category}`),
        status: t(`common:statuses.${status}`),
      })}
      appearanceKey={`${category} ${status} ${isPartner} ${isDark}`}
      isSelected={isSelected}
      onPress={() => {
        haptics.play('selection');
        onSelect({ placeId: id, isPartner });
      }}
    >
      <Pin category={category} status={status} isPartner={isPartner} isSelected={isSelected} />
    </MapMarker>
  );
});

interface ClusterMarkerProps extends Coordinates {
  id: string;
  count: number;
  onPress: (id: string) => void;
}

export const ClusterMarker = memo(function ClusterMarker({ count, ...props }: ClusterMarkerProps) {
  const { t } = useTranslation('map');
  const { isDark } = useTheme();
  const { MapMarker } = useAdapters();
  const styles = useStyles();
  const label =
    count < THOUSAND ? count : t('pins.thousands', { value: Math.floor(count / THOUSAND) });
  return (
    <MapMarker
      {...props}
      accessibilityLabel={t('pins.cluster', { count })}
      appearanceKey={`${label} ${isDark}`}
    >
      <View style={styles.frame}>
        <View style={styles.halo} />
        <View style={styles.disc}>
          <Text variant="bodyStrong" color="onInverseSurface" maxFontSizeMultiplier={1}>
            {label}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
});

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  frame: {
    width: CLUSTER_HALO_SIZE,
    height: CLUSTER_HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.onHeader,
    opacity: 0.22,
  },
  disc: {
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: isDark ? 2 : 0,
    borderColor: colors.onInverseSurface,
    backgroundColor: colors.inverseSurface,
  },
}));
