import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSyncStatus, type SyncStatus } from '../../store/session/sessionSelectors';
import { MAX_EXACT_PENDING_COUNT } from '../../store/session/sessionSlice';
import { syncRequested } from '../../store/sync/openSyncSession';

const STATUS_ICONS: Record<Exclude<SyncStatus, 'signedOut'>, IconName> = {
  synced: 'cloud-done',
  syncing: 'sync',
  waiting: 'cloud-upload',
  offline: 'cloud-offline',
  failed: 'warning',
  expired: 'log-in',
};

export function SyncStatusRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector((state) => state.session.pendingCount);
  if (status === 'signedOut') return null;

  const actionByStatus: Partial<Record<SyncStatus, () => void>> = {
    expired: () => navigation.navigate('SignIn'),
    failed: () => dispatch(syncRequested()),
  };
  return (
    <SettingsRow
      icon={STATUS_ICONS[status]}
      label={t(`sync.${status}.label`)}
      description={t(`sync.${status}.description`)}
      trailing={
        pendingCount > 0 ? (
          <Badge
            tone="accent"
            label={
              pendingCount > MAX_EXACT_PENDING_COUNT
                ? t('sync.pendingOverLimit', { count: MAX_EXACT_PENDING_COUNT })
                : t('sync.pending', { count: pendingCount })
            }
            style={{ maxWidth: '35%' }}
          />
        ) : undefined
      }
      onPress={actionByStatus[status]}
    />
  );
}
