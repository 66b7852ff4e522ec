import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useConfirm } from '../../contexts/FeedbackContext';
import type { Place, PlaceFields } from '../../domain/model/place';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deletePlaces, updatePlace } from '../../store/places/placeThunks';
import { selectPartner } from '../../store/session/sessionSelectors';

/** The writes of Place Details. Each one shows its own failure. */
export function usePlaceActions(
  { id, name, isPrivate, onBucketList }: Place,
  onDeleted: () => void,
) {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useAdapters();
  const confirm = useConfirm();
  const showUndoToast = useUndoToast();
  const runAction = useGuardedAction();
  const partner = useAppSelector(selectPartner);

  function updateFields(fields: Partial<PlaceFields>) {
    dispatch(updatePlace(id, fields));
    haptics.play('selection');
  }

  async function togglePrivacy() {
    const isAllowed =
      !isPrivate ||
      !partner ||
      (await confirm({
        title: t('privacy.shareTitle', { name: partner.displayName }),
        message: t('privacy.shareMessage'),
        confirmLabel: t('privacy.share'),
      }));
    if (isAllowed) updateFields({ isPrivate: !isPrivate });
  }

  async function deletePlace() {
    const isConfirmed = await confirm({
      title: t('deletion.title', { name }),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const undoChanges = dispatch(deletePlaces([id]));
    onDeleted();
    haptics.play('warning');
    navigation.goBack();
    showUndoToast(t('deletion.done', { name }), undoChanges);
  }

  return {
    toggleBucketList: () => runAction(() => updateFields({ onBucketList: !onBucketList })),
    togglePrivacy: () => runAction(togglePrivacy),
    deletePlace: () => runAction(deletePlace),
  };
}
