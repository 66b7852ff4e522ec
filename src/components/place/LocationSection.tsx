import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRegionAround } from '../../adapters/map/region';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { PlaceFields } from '../../domain/model/place';
import { formatLocality } from '../../i18n/formatters';
import { radius, spacing } from '../../styles/tokens';
import { Badge } from '../Badge';
import type { ButtonAction } from '../Button';
import { Card } from '../Card';
import { Pin } from '../map/Pin';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';

const MAP_HEIGHT = 150;
const COORDINATE_DECIMALS = 5;

interface LocationSectionProps {
  place: PlaceFields;
  isPartner?: boolean;
  action?: ButtonAction;
}

export function LocationSection({ place, isPartner = false, action }: LocationSectionProps) {
  const { t } = useTranslation('place');
  const { isDark } = useTheme();
  const { MapView, MapMarker, isMapAvailable } = useAdapters();
  const { name, lat, lon, category, status, address, isApproximate } = place;
  const coordinateText = [lat, lon].map((angle) => angle.toFixed(COORDINATE_DECIMALS)).join(', ');
  const isCityInAddress = address?.includes(`, ${place.city}`) && place.city !== '';
  const locality = isCityInAddress ? null : formatLocality(place);
  const [firstLine, ...otherLines] = [address, locality, coordinateText].filter(Boolean);

  return (
    <>
      <SectionTitle title={t('location.title')} action={action} />
      <Card style={styles.card}>
        {isMapAvailable && (
          <View style={styles.mapFrame}>
            <MapView
              key={coordinateText}
              initialRegion={getRegionAround([place])}
              accessibilityLabel={t('location.map', { name })}
              isDark={isDark}
              isInteractive={false}
              style={styles.map}
            >
              <MapMarker
                id="location"
                lat={lat}
                lon={lon}
                accessibilityLabel={t('location.pin')}
                appearanceKey={`${category} ${status} ${isDark}`}
              >
                <Pin category={category} status={status} isPartner={isPartner} />
              </MapMarker>
            </MapView>
          </View>
        )}
        <View style={styles.texts}>
          {isApproximate && <Badge tone="accent" icon="radio" label={t('location.approximate')} />}
          <Text variant="bodyStrong" selectable>
            {firstLine}
          </Text>
          {otherLines.map((line, index) => (
            <Text key={index} variant="caption" color="textSecondary" selectable>
              {line}
            </Text>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  mapFrame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    pointerEvents: 'none',
  },
  map: { flex: 1 },
  texts: { alignItems: 'flex-start', gap: spacing.xs, padding: spacing.lg },
});
