import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPartner, selectSyncStatus } from '../../store/session/sessionSelectors';
import { syncRequested } from '../../store/sync/openSyncSession';

/** Explains why there is no place to list. */
export function PartnerListPlaceholder() {
  const { t } = useTranslation(['partner', 'account']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const partner = useAppSelector(selectPartner);

  if (status === 'signedOut' || status === 'expired') {
    const label = t(status === 'expired' ? 'account:signInAgain' : 'account:signIn');
    return (
      <EmptyState
        icon="people"
        title={t('list.signedOutTitle')}
        message={t('link.signInFirst')}
        action={{ label, onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (status === 'syncing') return <SkeletonRows rowCount={6} />;
  if (status === 'failed')
    return (
      <ErrorState message={t('account:errors.network')} onRetry={() => dispatch(syncRequested())} />
    );
  if (partner)
    return (
      <EmptyState
        icon="people"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage', { name: partner.displayName })}
        action={{
          label: t('list.openMap'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' })),
        }}
      />
    );
  return (
    <EmptyState
      icon="person-add"
      title={t('list.unlinkedTitle')}
      message={t('list.unlinkedMessage')}
      action={{
        label: t('list.openSettings'),
        onPress: () => navigation.dispatch(StackActions.popTo('Settings')),
      }}
    />
  );
}
