import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { useConfirm } from '../../../contexts/FeedbackContext';
import type { Place } from '../../../domain/model/place';
import { createFieldEdit, type PlaceEdit } from '../../../domain/places/bulkEdit';

const EDITS = [
  { name: 'visited', icon: 'checkmark-circle', edit: createFieldEdit('status', 'visited') },
  { name: 'wishlist', icon: 'bookmark', edit: createFieldEdit('status', 'wishlist') },
  { name: 'onBucketList', icon: 'star', edit: createFieldEdit('onBucketList', true) },
  { name: 'offBucketList', icon: 'star-outline', edit: createFieldEdit('onBucketList', false) },
  { name: 'private', icon: 'lock-closed', edit: createFieldEdit('isPrivate', true) },
  { name: 'notPrivate', icon: 'lock-open', edit: createFieldEdit('isPrivate', false) },
] as const;

interface ChangeSheetProps {
  isVisible: boolean;
  places: readonly Place[];
  onEdit: (edit: PlaceEdit) => void;
  onChooseCategory: () => void;
  onClose: () => void;
}

/** Offers the edits that would change at least one of `places`. */
export function ChangeSheet({ places, onEdit, onChooseCategory, ...props }: ChangeSheetProps) {
  const { t } = useTranslation('map');
  const confirm = useConfirm();

  async function confirmPublishing(edit: PlaceEdit) {
    const isConfirmed = await confirm({
      title: t('bulk.publish.title', { count: places.filter(edit).length }),
      message: t('bulk.publish.message'),
      confirmLabel: t('bulk.change.notPrivate'),
    });
    if (isConfirmed) onEdit(edit);
  }

  const editOptions = EDITS.filter(({ edit }) => places.some(edit)).map(({ name, icon, edit }) => ({
    icon,
    label: t(`bulk.change.${name}`),
    description: name === 'wishlist' ? t('bulk.change.unrankWarning') : undefined,
    onPress: () => (name === 'notPrivate' ? void confirmPublishing(edit) : onEdit(edit)),
  }));
  return (
    <ActionSheet
      {...props}
      title={t('bulk.change.title', { count: places.length })}
      options={[
        ...editOptions,
        {
          icon: 'apps',
          label: t('bulk.change.category'),
          description: t('bulk.change.unrankWarning'),
          onPress: onChooseCategory,
        },
      ]}
    />
  );
}
