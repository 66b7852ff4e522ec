import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { DateCriteria } from '../../domain/dateIdeas/criteria';
import { getCurrentTimeOfDay } from '../../domain/dateIdeas/planTimes';
import type { Coordinates } from '../../domain/geo/coordinates';
import { reverseLookup } from '../../domain/towns/reverseLookup';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { CenterPrompt } from './ideas/CenterPrompt';
import { CenterSheet } from './ideas/CenterSheet';
import { IdeaResults } from './ideas/IdeaResults';
import { UpcomingPlans } from './plans/UpcomingPlans';

const DEFAULT_RADIUS_KM = 5;

export function DateIdeasScreen() {
  const { t } = useTranslation('dates');
  const { clock } = useAdapters();
  const location = useCurrentLocation();
  const [pickedCenter, setPickedCenter] = useState<Coordinates | null>(null);
  const [isPickingCenter, setIsPickingCenter] = useState(false);
  const [criteria, setCriteria] = useState<DateCriteria>(() => ({
    vibe: 'cozy',
    timeOfDay: getCurrentTimeOfDay(clock.now()),
    radiusKm: DEFAULT_RADIUS_KM,
  }));

  const center = pickedCenter ?? location.position;
  const city = useMemo(() => center && reverseLookup(center).city, [center]);

  function centerOnDevice(): void {
    setPickedCenter(null);
    void location.requestLocation();
  }

  const pickCenter = () => setIsPickingCenter(true);
  const header = (
    <Header
      title={t('title')}
      subtitle={city ? t('nearCity', { city }) : t('subtitle')}
      actions={
        <IconButton
          variant="header"
          icon="locate"
          label={t('center.change')}
          onPress={pickCenter}
        />
      }
    />
  );

  return (
    <>
      {center ? (
        <IdeaResults
          header={header}
          center={center}
          criteria={criteria}
          onChangeCriteria={(changedCriteria) => setCriteria({ ...criteria, ...changedCriteria })}
        />
      ) : (
        <Screen header={header}>
          <UpcomingPlans />
          {location.status === 'loading' || location.status === 'located' ? (
            <SkeletonRows />
          ) : (
            <CenterPrompt
              status={location.status}
              onUseLocation={centerOnDevice}
              onPickCenter={pickCenter}
            />
          )}
        </Screen>
      )}
      <CenterSheet
        isVisible={isPickingCenter}
        center={center}
        onPick={setPickedCenter}
        onUseLocation={location.status === 'denied' ? undefined : centerOnDevice}
        onClose={() => setIsPickingCenter(false)}
      />
    </>
  );
}
