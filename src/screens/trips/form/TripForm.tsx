import { nextSaturday } from 'date-fns';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/DateField';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { formatCalendarDate } from '../../../domain/calendarDate';
import { type Trip, TRIP_TYPES, type TripRequest, type Waypoint } from '../../../domain/model/trip';
import { useToday } from '../../../hooks/useToday';
import { useAppSelector } from '../../../store/hooks';
import { selectCanReachServer } from '../../../store/session/sessionSelectors';
import { spacing } from '../../../styles/tokens';
import { FailureNotice, RequirementNotice } from './FormNotices';
import { PlanningProgress } from './PlanningProgress';
import { TownField } from './TownField';
import { useTripGeneration } from './useTripGeneration';

type TripFormValues = Omit<TripRequest, 'origin'> & { origin: Waypoint | null };

interface TripFormProps {
  initialRequest?: TripRequest;
  /** The name of the saved place that the trip starts with. */
  placeName?: string;
  onCreate: (trip: Trip) => void;
}

export function TripForm({ initialRequest, placeName, onCreate }: TripFormProps) {
  const { t } = useTranslation(['trips', 'common']);
  const { clock } = useAdapters();
  const today = useToday();
  const canGenerate = useAppSelector(selectCanReachServer);
  const generation = useTripGeneration(onCreate);
  const { control, handleSubmit, setValue } = useForm<TripFormValues>({
    defaultValues: initialRequest ?? {
      type: 'road',
      origin: null,
      destination: null,
      startDate: formatCalendarDate(nextSaturday(clock.now())),
    },
  });
  const [type, origin, destination, startDate] = useWatch({
    control,
    name: ['type', 'origin', 'destination', 'startDate'],
  });
  const header = <Header title={t('form.title')} subtitle={t('form.subtitle')} hasBackButton />;

  function setField(...parameters: Parameters<typeof setValue>) {
    generation.clearFailure();
    setValue(parameters[0], parameters[1], { shouldValidate: true });
  }

  function submitRequest(action: (request: TripRequest) => unknown) {
    void handleSubmit((values) => values.origin && action({ ...values, origin: values.origin }))();
  }

  if (generation.stage) {
    const label = t('common:actions.cancel');
    return (
      <Screen
        header={header}
        footer={<Button label={label} variant="secondary" onPress={generation.cancel} />}
      >
        <PlanningProgress stage={generation.stage} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        label={t('form.generate')}
        icon="sparkles"
        isDisabled={!canGenerate}
        onPress={() => submitRequest(generation.generate)}
      />
      <Button
        label={t('form.buildByHand')}
        variant={canGenerate ? 'text' : 'secondary'}
        size="compact"
        onPress={() => submitRequest(generation.buildByHand)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {generation.failure && (
        <FailureNotice
          failure={generation.failure}
          onMakeRoadTrip={() => {
            setValue('type', 'road');
            submitRequest(generation.generate);
          }}
        />
      )}
      <RequirementNotice />
      {placeName ? (
        <Notice
          tone="accent"
          icon="bookmark"
          message={t('form.includesPlace', { name: placeName })}
        />
      ) : null}
      <Card style={styles.card}>
        <SegmentedControl
          label={t('form.type')}
          options={TRIP_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={type}
          onChange={(value) => setField('type', value)}
        />
        <Text variant="caption" color="textSecondary">
          {t(`form.typeHints.${type}`)}
        </Text>
        <Controller
          control={control}
          name="origin"
          rules={{ required: t('form.originRequired') }}
          render={({ fieldState }) => (
            <TownField
              label={t('form.origin')}
              placeholder={t('form.chooseTown')}
              icon="radio-button-on"
              value={origin}
              near={destination}
              error={fieldState.error?.message}
              onChange={(town) => setField('origin', town)}
            />
          )}
        />
        <TownField
          label={t('form.destination')}
          placeholder={t('form.optional')}
          hint={destination ? undefined : t('form.destinationHint')}
          icon="flag"
          value={destination}
          near={origin}
          clearLabel={t('form.clearDestination')}
          onChange={(town) => setField('destination', town)}
        />
        <DateField
          label={t('form.startDate')}
          value={startDate}
          minimumDate={today}
          onChange={(date) => setField('startDate', date)}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
