import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomControls } from '../../../components/BottomControls';
import { Button } from '../../../components/Button';
import { CategorySheet } from '../../../components/CategoryPicker';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useConfirm, useToast } from '../../../contexts/FeedbackContext';
import type { Place } from '../../../domain/model/place';
import { createFieldEdit, type PlaceEdit } from '../../../domain/places/bulkEdit';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { commitChanges } from '../../../store/atlas/commitChanges';
import { useAppDispatch } from '../../../store/hooks';
import { editPlaces, undoPlaceEdits } from '../../../store/map/bulkEditThunks';
import { deletePlaces } from '../../../store/places/placeThunks';
import { spacing } from '../../../styles/tokens';
import { ChangeSheet } from './ChangeSheet';
import { TagSheet } from './TagSheet';

type SheetName = 'tag' | 'change' | 'category';

interface BulkActionsProps {
  places: readonly Place[];
  onDone: () => void;
}

export function BulkActions({ places, onDone }: BulkActionsProps) {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const confirm = useConfirm();
  const runAction = useGuardedAction();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const count = places.length;

  function finishAction(message: string, onUndo?: () => void) {
    haptics.play('success');
    showToast({ message, onUndo });
    onDone();
  }

  function applyEdit(edit: PlaceEdit) {
    runAction(() => {
      const reversals = dispatch(editPlaces(places, edit));
      const undo = () => dispatch(undoPlaceEdits(reversals));
      if (reversals.length === 0) finishAction(t('bulk.unchanged'));
      else finishAction(t('bulk.changed', { count: reversals.length }), undo);
    });
  }

  async function deleteSelection() {
    const isConfirmed = await confirm({
      title: t('bulk.delete.title', { count }),
      message: t('bulk.delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const undoChanges = dispatch(deletePlaces(places.map(({ id }) => id)));
    finishAction(t('bulk.delete.done', { count }), () => dispatch(commitChanges(undoChanges)));
  }

  const buttonProps = { size: 'compact', isDisabled: count === 0, style: styles.button } as const;
  const getSheetProps = (name: SheetName) => ({
    isVisible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });
  return (
    <BottomControls style={styles.bar}>
      <Button
        {...buttonProps}
        variant="secondary"
        icon="pricetag"
        label={t('bulk.tag.action')}
        accessibilityLabel={t('bulk.tag.actionLabel')}
        onPress={() => setOpenSheet('tag')}
      />
      <Button
        {...buttonProps}
        variant="secondary"
        icon="create"
        label={t('bulk.change.action')}
        accessibilityLabel={t('bulk.change.actionLabel')}
        onPress={() => setOpenSheet('change')}
      />
      <Button
        {...buttonProps}
        variant="destructiveText"
        icon="trash"
        label={t('common:actions.delete')}
        onPress={() => runAction(deleteSelection)}
      />
      <TagSheet {...getSheetProps('tag')} places={places} onEdit={applyEdit} />
      <ChangeSheet
        {...getSheetProps('change')}
        places={places}
        onEdit={applyEdit}
        onChooseCategory={() => setOpenSheet('category')}
      />
      <CategorySheet
        {...getSheetProps('category')}
        onChange={(category) => applyEdit(createFieldEdit('category', category))}
      />
    </BottomControls>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
