import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useConfirm, useToast } from '../../contexts/FeedbackContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueuedImports } from '../../store/importQueue/importQueueSelectors';
import {
  commitImportQueueChange,
  removeQueuedImports,
} from '../../store/importQueue/importQueueThunks';
import { selectIsOnline, selectIsSignedIn } from '../../store/session/sessionSelectors';
import { spacing } from '../../styles/tokens';
import { QueueRow } from './QueueRow';

function useRemoveItems() {
  const { t } = useTranslation('importLink');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runAction = useGuardedAction();
  return useCallback(
    (ids: readonly string[]) =>
      runAction(() => {
        const undoChange = dispatch(removeQueuedImports(ids));
        showToast({
          message: t('queue.removed', { count: ids.length }),
          onUndo: () => dispatch(commitImportQueueChange(undoChange)),
        });
      }),
    [dispatch, runAction, showToast, t],
  );
}

export function ImportQueueScreen({ navigation }: StackScreenProps<'ImportQueue'>) {
  const { t } = useTranslation(['importLink', 'common']);
  const confirm = useConfirm();
  const removeItems = useRemoveItems();
  const isOnline = useAppSelector(selectIsOnline);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const queuedItems = useAppSelector(selectQueuedImports);
  // Links come first, because a file can add thousands of rows.
  const items = useMemo(
    () => [
      ...queuedItems.filter(({ kind }) => kind === 'link'),
      ...queuedItems.filter(({ kind }) => kind !== 'link'),
    ],
    [queuedItems],
  );
  const hasItems = items.length > 0;

  async function clearQueue() {
    const isConfirmed = await confirm({
      title: t('queue.clearTitle'),
      message: t('queue.clearMessage'),
      confirmLabel: t('queue.clear'),
      isDestructive: true,
    });
    if (isConfirmed) removeItems(items.map(({ id }) => id));
  }

  const signInAction = { label: t('signIn'), onPress: () => navigation.navigate('SignIn') };
  const notice = isSignedIn ? (
    <Notice message={t(isOnline ? 'queue.hint' : 'queue.offline')} style={styles.notice} />
  ) : (
    <Notice message={t('queue.signedOut')} action={signInAction} style={styles.notice} />
  );
  const header = (
    <Header
      title={t('queue.title')}
      subtitle={hasItems ? t('queue.count', { count: items.length }) : undefined}
      hasBackButton
      actions={
        hasItems && (
          <IconButton
            variant="header"
            icon="trash-outline"
            label={t('queue.clear')}
            onPress={() => void clearQueue()}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} isScrollable={!hasItems}>
      {hasItems ? (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <QueueRow item={item} onRemove={removeItems} />}
          ListHeaderComponent={notice}
          contentContainerStyle={styles.list}
        />
      ) : (
        <EmptyState
          icon="checkmark-done"
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
          action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  notice: { marginBottom: spacing.md },
});
