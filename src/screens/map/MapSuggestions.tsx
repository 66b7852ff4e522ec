import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { SuggestionList } from '../../components/search/SuggestionList';
import { useSuggestions } from '../../components/search/useSuggestions';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { parseMapLink } from '../../domain/links/parseMapLink';
import type { Place } from '../../domain/model/place';
import type { WorldResult } from '../../domain/search/worldResults';
import { useAppSelector } from '../../store/hooks';
import { selectStartRegion } from '../../store/map/mapSelectors';

export interface SuggestionHandlers {
  onSelectPlace: (place: Place, isPartner: boolean) => void;
  onSelectResult: (result: WorldResult) => void;
}

interface MapSuggestionsProps extends SuggestionHandlers {
  text: string;
  /** Called before each selection handler. */
  onClose: () => void;
}

export function MapSuggestions({
  text,
  onClose,
  onSelectPlace,
  onSelectResult,
}: MapSuggestionsProps) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const mapCenter = useAppSelector(selectStartRegion);
  const isLink = /https?:\/\//i.test(text) || parseMapLink(text).type !== 'unreadable';
  const suggestions = useSuggestions(isLink ? '' : text, mapCenter);

  function closeThen<Item>(select: (item: Item) => void) {
    return (item: Item) => {
      onClose();
      select(item);
    };
  }

  if (text.trim() === '') {
    return (
      <EmptyState isCompact icon="search" title={t('search.title')} message={t('search.hint')} />
    );
  }
  if (isLink) {
    return (
      <SettingsGroup>
        <SettingsRow
          icon="link"
          label={t('search.importLink')}
          description={t('search.importLinkHint')}
          onPress={() => {
            onClose();
            navigation.navigate('ImportLink', { text });
          }}
        />
      </SettingsGroup>
    );
  }
  return (
    <SuggestionList
      suggestions={suggestions}
      onSelectPlace={closeThen((place) => onSelectPlace(place, false))}
      onSelectPartnerPlace={closeThen((place) => onSelectPlace(place, true))}
      onSelectResult={closeThen(onSelectResult)}
      onSignIn={() => navigation.navigate('SignIn')}
    />
  );
}
