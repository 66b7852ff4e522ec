import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { MAX_TRIP_KM } from '../../../domain/trips/rules';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline, selectIsSignedIn } from '../../../store/session/sessionSelectors';
import type { GenerationFailure } from './useTripGeneration';

/** Says what generating a trip lacks: a connection, an account or both. */
export function RequirementNotice() {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const signInAction = { label: t('form.signIn'), onPress: () => navigation.navigate('SignIn') };
  if (!isOnline) {
    const title = t(isSignedIn ? 'form.offlineTitle' : 'form.offlineSignedOutTitle');
    return <Notice icon="cloud-offline" title={title} message={t('form.offline')} />;
  }
  if (isSignedIn) return null;
  return (
    <Notice
      icon="person-circle"
      title={t('form.signedOutTitle')}
      message={t('form.signedOut')}
      action={signInAction}
    />
  );
}

interface FailureNoticeProps {
  failure: GenerationFailure;
  onMakeRoadTrip: () => void;
}

export function FailureNotice({ failure, onMakeRoadTrip }: FailureNoticeProps) {
  const { t } = useTranslation('trips');
  const { formatDistance } = useFormatters();
  const roadTripAction = { label: t('failures.makeRoadTrip'), onPress: onMakeRoadTrip };
  return (
    <Notice
      tone="error"
      title={t('failures.title')}
      message={t(`failures.${failure}`, { limit: formatDistance(MAX_TRIP_KM) })}
      action={failure === 'driveTooLong' ? roadTripAction : undefined}
    />
  );
}
