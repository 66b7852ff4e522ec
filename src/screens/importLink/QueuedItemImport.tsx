import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingPlace } from '../../components/place/MissingPlace';
import { getChangedFields } from '../../components/placeForm/placeFormValues';
import type { QueuedLink, QueuedPin, QueuedRow } from '../../domain/import/queuedImport';
import { createLinkImport, createQuery, createUnlocatedDraft } from '../../domain/links/linkImport';
import type { Place, PlaceFields } from '../../domain/model/place';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueuedImport } from '../../store/importQueue/importQueueSelectors';
import {
  removeQueuedImports,
  resolveQueuedImport,
} from '../../store/importQueue/importQueueThunks';
import { selectLinkStatus } from '../../store/links/linkSelectors';
import { selectPlace } from '../../store/places/placeSelectors';
import { ImportForm } from './ImportForm';
import { UnreadableLink } from './UnreadableLink';
import { WaitingLink } from './WaitingLink';

interface ItemImportProps<Item> {
  item: Item;
  onSaved: (place: Place) => void;
}

interface QueuedItemImportProps {
  itemId: string;
  onSaved: (place: Place) => void;
}

export function QueuedItemImport({ itemId, onSaved }: QueuedItemImportProps) {
  const storedItem = useAppSelector((state) => selectQueuedImport(state, itemId));
  // The form stays mounted when its item leaves the queue.
  const [item, setItem] = useState(storedItem);
  if (storedItem && storedItem !== item) setItem(storedItem);

  switch (item?.kind) {
    case 'link':
      return <LinkImport item={item} onSaved={onSaved} />;
    case 'row':
      return <RowImport item={item} onSaved={onSaved} />;
    case 'pin':
      return <PinImport item={item} onSaved={onSaved} />;
    default:
      return <MissingItem />;
  }
}

function MissingItem() {
  const { t } = useTranslation('importLink');
  return <MissingPlace title={t('missing.title')} message={t('missing.message')} />;
}

function useDequeueHandlers(itemId: string) {
  const dispatch = useAppDispatch();
  return {
    onSave: (fields: PlaceFields) => dispatch(resolveQueuedImport(itemId, fields)),
    onDiscardDuplicate: () => dispatch(removeQueuedImports([itemId])),
  };
}

function LinkImport({ item, onSaved }: ItemImportProps<QueuedLink>) {
  const status = useAppSelector((state) => selectLinkStatus(state, item));
  const [isManual, setIsManual] = useState(false);
  const enterManually = () => setIsManual(true);
  if (isManual || status === 'expanded') return <LinkForm item={item} onSaved={onSaved} />;
  if (status === 'unreadable')
    return <UnreadableLink text={item.sharedText} onEnterManually={enterManually} />;
  return <WaitingLink status={status} onEnterManually={enterManually} />;
}

function LinkForm({ item, onSaved }: ItemImportProps<QueuedLink>) {
  const handlers = useDequeueHandlers(item.id);
  const [source] = useState(() => createLinkImport(item.sharedText, item.expandedUrl));
  return <ImportForm source={source} onSaved={onSaved} {...handlers} />;
}

function RowImport({ item: { id, fields, candidates }, onSaved }: ItemImportProps<QueuedRow>) {
  const handlers = useDequeueHandlers(id);
  const [draft] = useState(() => createUnlocatedDraft(fields));
  const source = { draft, query: createQuery(fields), candidates };
  return <ImportForm source={source} onSaved={onSaved} {...handlers} />;
}

function PinImport({ item: { id, candidates }, onSaved }: ItemImportProps<QueuedPin>) {
  const { onSave } = useDequeueHandlers(id);
  const currentPlace = useAppSelector((state) => selectPlace(state, id));
  const [initialPlace] = useState(currentPlace);
  if (!initialPlace || !currentPlace) return <MissingItem />;
  return (
    <ImportForm
      source={{ draft: initialPlace, query: createQuery(initialPlace), candidates }}
      onSave={(fields) => onSave({ ...currentPlace, ...getChangedFields(initialPlace, fields) })}
      onSaved={onSaved}
    />
  );
}
