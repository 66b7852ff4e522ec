import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useAppDispatch } from '../../store/hooks';
import { enqueueLink } from '../../store/importQueue/importQueueThunks';
import { discardSettledLink } from '../../store/links/linkThunks';
import { QueuedItemImport } from './QueuedItemImport';

/** Queues the link first, so that it survives a lost connection or a closed app. */
export function ShortLinkImport({ url, sharedText }: { url: string; sharedText: string }) {
  const { t } = useTranslation(['importLink', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const [itemId, setItemId] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    Promise.resolve()
      .then(() => setItemId(dispatch(enqueueLink(url, sharedText)).id))
      .catch(() => setHasFailed(true));
  }, [dispatch, url, sharedText, hasFailed]);

  useEffect(() => {
    if (!itemId) return undefined;
    return () => runAction(() => dispatch(discardSettledLink(itemId)));
  }, [dispatch, runAction, itemId]);

  if (itemId) {
    return (
      <QueuedItemImport
        itemId={itemId}
        onSaved={({ id }) =>
          navigation.dispatch(StackActions.replace('PlaceDetails', { placeId: id }))
        }
      />
    );
  }
  return (
    <Screen header={<Header title={t('title')} hasBackButton />}>
      {hasFailed && (
        <ErrorState message={t('common:errors.saveFailed')} onRetry={() => setHasFailed(false)} />
      )}
    </Screen>
  );
}
