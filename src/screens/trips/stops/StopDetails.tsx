import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Stop, TripDay } from '../../../domain/model/trip';
import { joinDetails } from '../../../i18n/formatters';
import { spacing } from '../../../styles/tokens';
import { useTripText } from '../useTripText';
import { useStopVenue } from './useStopVenue';

const MARKS = {
  verified: { icon: 'checkmark-circle', color: 'primary' },
  mayBeClosed: { icon: 'warning', color: 'error' },
  saved: { icon: 'bookmark', color: 'accentText' },
  private: { icon: 'lock-closed', color: 'textSecondary' },
  unverified: { icon: 'help-circle', color: 'textSecondary' },
} as const;

function listMarks({ venue, placeId }: Stop, isSaved: boolean): (keyof typeof MARKS)[] {
  if (!venue) return placeId !== null && isSaved ? ['private'] : [];
  const savedMarks = isSaved ? (['saved'] as const) : [];
  if (venue.verified) return ['verified', ...savedMarks];
  if (venue.openInterval) return ['mayBeClosed', ...savedMarks];
  return [isSaved ? 'saved' : 'unverified'];
}

/** The lines below a stop's name: its kind, marks, town and opening hours. */
export function StopDetails({ day, stop }: { day: TripDay; stop: Stop }) {
  const { t } = useTranslation('trips');
  const { formatHours, formatLocalTime } = useTripText();
  const { venue, place } = useStopVenue(stop);
  const details =
    venue && joinDetails(formatLocalTime(day, stop, venue), formatHours(venue), venue.city);
  return (
    <View>
      <View style={styles.marks}>
        <Text variant="caption" color="textSecondary">
          {t(`kinds.${stop.kind}`)}
        </Text>
        {listMarks(stop, place !== undefined).map((mark) => (
          <View key={mark} style={styles.mark}>
            <Icon name={MARKS[mark].icon} size={14} color={MARKS[mark].color} />
            <Text variant="caption" color={MARKS[mark].color} style={styles.label}>
              {t(`stop.${mark}`)}
            </Text>
          </View>
        ))}
      </View>
      {details ? (
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  mark: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { flexShrink: 1 },
});
