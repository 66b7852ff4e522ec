import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SettingsRow } from '../../../components/SettingsRow';
import { SkeletonRows } from '../../../components/Skeleton';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { listUpcomingEvents, type VenueEvent } from '../../../domain/events/venueEvents';
import type { Place } from '../../../domain/model/place';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/formatters';
import { DatedRow } from '../DatedRow';
import { ExpandableCard } from '../ExpandableCard';
import { useVenueEvents, type EventsStatus } from './useVenueEvents';

export function EventsSection({ place }: { place: Place }) {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { cache, status, requestEvents } = useVenueEvents(place);
  const actions: Partial<Record<EventsStatus, ButtonAction>> = {
    signedOut: { label: t('events.signIn'), onPress: () => navigation.navigate('SignIn') },
    private: { label: t('events.lookUp'), onPress: requestEvents },
    failed: { label: t('common:actions.retry'), onPress: requestEvents },
  };

  return (
    <>
      <SectionTitle title={t('events.title')} />
      {status === 'loading' && !cache && <SkeletonRows rowCount={2} label={t('events.loading')} />}
      {cache && <EventList events={cache.events} />}
      {status !== 'fresh' && status !== 'loading' && (
        <Notice
          tone={status === 'failed' ? 'error' : 'primary'}
          title={
            cache && t('events.lastUpdated', { time: formatDate(cache.fetchedAt, 'dateTime') })
          }
          message={t(`events.unavailable.${status}`)}
          action={actions[status]}
        />
      )}
    </>
  );
}

function EventList({ events }: { events: readonly VenueEvent[] }) {
  const { t } = useTranslation('place');
  const { clock } = useAdapters();
  const { formatDate } = useFormatters();
  const upcomingEvents = listUpcomingEvents(events, clock.now());
  if (upcomingEvents.length === 0) {
    return (
      <SettingsGroup>
        <SettingsRow icon="calendar-clear-outline" label={t('events.empty')} />
      </SettingsGroup>
    );
  }
  return (
    <ExpandableCard
      label={t('events.title')}
      items={upcomingEvents}
      renderItem={({ id, title, startsAt, timezone, isAllDay }) => (
        <DatedRow
          key={id}
          date={startsAt}
          timeZone={timezone}
          title={title}
          subtitle={joinDetails(
            formatDate(startsAt, 'full', timezone),
            isAllDay ? t('events.timeUnknown') : formatDate(startsAt, 'timeWithZone', timezone),
          )}
        />
      )}
    />
  );
}
