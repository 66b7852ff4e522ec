import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useAppDispatch } from '../../store/hooks';
import { deferredLinksRetried } from '../../store/links/deferredLinksSlice';
import type { LinkStatus } from '../../store/links/linkSelectors';

const MAP_SKELETON_HEIGHT = 260;
const ICONS = { signedOut: 'person-circle', offline: 'cloud-offline', deferred: 'time' } as const;

interface WaitingLinkProps {
  status: Exclude<LinkStatus, 'expanded' | 'unreadable'>;
  onEnterManually: () => void;
}

/** Says what a queued short link waits for. */
export function WaitingLink({ status, onEnterManually }: WaitingLinkProps) {
  const { t } = useTranslation(['importLink', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const actions: Record<keyof typeof ICONS, ButtonAction> = {
    signedOut: { label: t('signIn'), onPress: () => navigation.navigate('SignIn') },
    offline: { label: t('common:actions.done'), onPress: () => navigation.goBack() },
    deferred: { label: t('common:actions.retry'), onPress: () => dispatch(deferredLinksRetried()) },
  };
  const subtitle = status === 'expanding' ? t('status.expanding') : undefined;

  return (
    <Screen
      header={<Header title={t('title')} subtitle={subtitle} hasBackButton />}
      footer={
        <Button
          label={t('enterManually')}
          icon="create-outline"
          variant="secondary"
          onPress={onEnterManually}
        />
      }
    >
      {status === 'expanding' ? (
        <>
          <SkeletonRows rowCount={2} label={subtitle} />
          <Skeleton height={MAP_SKELETON_HEIGHT} />
        </>
      ) : (
        <EmptyState
          icon={ICONS[status]}
          title={t(`status.${status}`)}
          message={t(`waiting.${status}`)}
          action={actions[status]}
        />
      )}
    </Screen>
  );
}
