import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../domain/geo/coordinates';
import type { LocationCandidate } from '../../domain/import/queuedImport';
import { isTownCandidate } from '../../domain/places/placeDraft';
import { formatLocality, joinDetails } from '../../i18n/formatters';
import { CATEGORY_ICONS } from '../../styles/categories';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';
import { formatAngle } from './placeFormValues';

interface CandidateListProps {
  candidates: readonly LocationCandidate[];
  location: Coordinates | null;
  onSelect: (candidate: LocationCandidate) => void;
}

function formatPoint(point: Coordinates | null): string {
  return `${formatAngle(point?.lat)},${formatAngle(point?.lon)}`;
}

export function CandidateList({ candidates, location, onSelect }: CandidateListProps) {
  const { t } = useTranslation('place');
  if (candidates.length === 0) return null;
  return (
    <SettingsGroup>
      {candidates.map((candidate, index) => {
        const isTown = isTownCandidate(candidate);
        return (
          <SettingsRow
            key={index}
            icon={isTown ? 'business' : CATEGORY_ICONS[candidate.category]}
            label={candidate.name}
            description={
              isTown
                ? joinDetails(t('form.townCenter'), candidate.country)
                : joinDetails(candidate.address, formatLocality(candidate))
            }
            isSelected={formatPoint(candidate) === formatPoint(location)}
            onPress={() => onSelect(candidate)}
          />
        );
      })}
    </SettingsGroup>
  );
}
