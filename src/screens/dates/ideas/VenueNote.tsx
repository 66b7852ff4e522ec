import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { VenueStatus } from './useDateVenues';

interface VenueNoteProps {
  status: VenueStatus;
  onRetry: () => void;
}

/** Credits the place data, or says why the ideas hold only the user's own places. */
export function VenueNote({ status, onRetry }: VenueNoteProps) {
  const { t } = useTranslation(['dates', 'common']);
  const navigation = useNavigation();
  switch (status) {
    case 'loading':
      return null;
    case 'loaded':
    case 'sampleData':
      return (
        <Text variant="caption" color="textSecondary" align="center">
          {t(status === 'loaded' ? 'venues.credit' : 'venues.sampleData')}
        </Text>
      );
    case 'signedOut':
      return (
        <Notice
          icon="sparkles"
          message={t('venues.signedOut')}
          action={{ label: t('venues.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          message={t('venues.failed')}
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
        />
      );
    case 'offline':
      return <Notice tone="neutral" icon="cloud-offline-outline" message={t('venues.offline')} />;
    case 'notCovered':
      return <Notice tone="neutral" message={t('venues.notCovered')} />;
  }
}
