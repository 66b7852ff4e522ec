import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PlaceRow } from '../../../components/PlaceRow';
import type { DateIdea } from '../../../domain/dateIdeas/suggestDateIdeas';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/formatters';
import { radius } from '../../../styles/tokens';

const TILE_SIZE = 48;

interface IdeaRowProps {
  idea: DateIdea;
  isSelected: boolean;
  onToggle: (idea: DateIdea) => void;
  /** Adds a button to an idea from place data. */
  onOpenVenue?: (idea: DateIdea) => void;
}

export function IdeaRow({ idea, isSelected, onToggle, onOpenVenue }: IdeaRowProps) {
  const { t } = useTranslation('dates');
  const { formatDistance, formatScore, formatClockTime } = useFormatters();
  const styles = useStyles();

  function describeReason(): string {
    if (idea.reason === 'favorite')
      return t('reasons.favorite', { score: formatScore(idea.score) });
    if (idea.reason === 'placeData' && idea.closesAt)
      return t('reasons.openUntil', { time: formatClockTime(idea.closesAt) });
    return t(`reasons.${idea.reason}`);
  }

  const checkTile = (
    <View style={styles.checkTile}>
      <Icon name="checkmark" size={26} color="onPrimary" />
    </View>
  );
  return (
    <PlaceRow
      name={idea.place.name}
      category={idea.place.category}
      subtitle={joinDetails(formatDistance(idea.distanceKm), describeReason())}
      leading={isSelected ? checkTile : undefined}
      badge={
        idea.reason === 'favorite' ? (
          <Badge label={t('favorite')} icon="heart" tone="accent" />
        ) : (
          <Badge label={t('new')} icon="sparkles" />
        )
      }
      action={
        onOpenVenue &&
        idea.reason === 'placeData' && (
          <IconButton
            icon="map-outline"
            color="primary"
            label={t('venue.open', { name: idea.place.name })}
            onPress={() => onOpenVenue(idea)}
          />
        )
      }
      isSelected={isSelected}
      onPress={() => onToggle(idea)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  checkTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.primary,
  },
}));
