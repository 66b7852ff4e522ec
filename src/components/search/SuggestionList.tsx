import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '../../domain/model/place';
import type { WorldResult } from '../../domain/search/worldResults';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { formatLocality, joinDetails } from '../../i18n/formatters';
import { radius, spacing } from '../../styles/tokens';
import { CategoryTile } from '../CategoryTile';
import { Icon } from '../Icon';
import { PlaceRow } from '../PlaceRow';
import { Text } from '../Text';
import { OnlineSearchNote } from './OnlineSearchNote';
import type { Suggestions } from './useSuggestions';

const TILE_SIZE = 40;

interface SuggestionListProps {
  suggestions: Suggestions;
  onSelectPlace: (place: Place) => void;
  onSelectResult: (result: WorldResult) => void;
  /** Without it, the partner's places are not listed. */
  onSelectPartnerPlace?: (place: Place) => void;
  /** Adds a sign-in action to the note that a signed-out user sees. */
  onSignIn?: () => void;
}

/** Renders the result of `useSuggestions`. The parent scrolls it. */
export function SuggestionList(props: SuggestionListProps) {
  const { suggestions, onSelectPlace, onSelectPartnerPlace, onSelectResult, onSignIn } = props;
  const { ownPlaces, worldResults, onlineStatus, venueSource } = suggestions;
  const { t } = useTranslation('search');
  const styles = useStyles();
  const partnerPlaces = onSelectPartnerPlace ? suggestions.partnerPlaces : [];
  const isEmpty = ownPlaces.length + partnerPlaces.length + worldResults.length === 0;
  const isSettled = onlineStatus !== 'idle' && onlineStatus !== 'loading';

  return (
    <View role="group" aria-label={t('suggestions')} style={styles.list}>
      <OnlineSearchNote status={onlineStatus} onSignIn={onSignIn} />
      <Section title={t('sections.own')}>
        {ownPlaces.map((place) => (
          <SavedPlaceRow key={place.id} place={place} onSelect={onSelectPlace} />
        ))}
      </Section>
      <Section title={t('sections.partner')}>
        {partnerPlaces.map((place) => (
          <SavedPlaceRow key={place.id} place={place} onSelect={onSelectPartnerPlace} />
        ))}
      </Section>
      <Section title={t('sections.world')}>
        {worldResults.map((result) => (
          <WorldResultRow
            key={result.externalId ?? `${result.name} ${result.lat} ${result.lon}`}
            result={result}
            onSelect={onSelectResult}
          />
        ))}
      </Section>
      <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
        {onlineStatus === 'loading' && t('searching')}
        {isSettled && isEmpty && t('noMatches')}
      </Text>
      {venueSource && (
        <Text variant="caption" color="textSecondary" align="center">
          {venueSource.isSample ? t('sampleData') : t('credit', { source: venueSource.name })}
        </Text>
      )}
    </View>
  );
}

function Section({ title, children }: { title: string; children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <View>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {children}
    </View>
  );
}

function SavedPlaceRow({ place, onSelect }: { place: Place; onSelect?: (place: Place) => void }) {
  const { t } = useTranslation();
  return (
    <PlaceRow
      variant="plain"
      name={place.name}
      category={place.category}
      subtitle={joinDetails(t(`statuses.${place.status}`), formatLocality(place))}
      leading={<CategoryTile category={place.category} size={TILE_SIZE} />}
      onPress={() => onSelect?.(place)}
    />
  );
}

interface WorldResultRowProps {
  result: WorldResult;
  onSelect: (result: WorldResult) => void;
}

function WorldResultRow({ result, onSelect }: WorldResultRowProps) {
  const { t } = useTranslation(['common', 'search']);
  const styles = useStyles();
  const isTown = result.kind === 'town';
  return (
    <PlaceRow
      variant="plain"
      name={result.name}
      category={result.category}
      subtitle={
        isTown
          ? joinDetails(t('search:town'), formatLocality({ ...result, city: result.region ?? '' }))
          : joinDetails(t(`categories.${result.category}`), result.address, formatLocality(result))
      }
      leading={
        isTown ? (
          <View style={styles.townTile}>
            <Icon name="business" color="primary" />
          </View>
        ) : (
          <CategoryTile category={result.category} size={TILE_SIZE} />
        )
      }
      onPress={() => onSelect(result)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  townTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.primaryContainer,
  },
}));
