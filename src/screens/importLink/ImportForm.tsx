import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { PlaceForm } from '../../components/placeForm/PlaceForm';
import { usePlaceForm } from '../../components/placeForm/usePlaceForm';
import { useVenueLookup } from '../../components/placeForm/useVenueLookup';
import type { ImportSource } from '../../domain/links/linkImport';
import { getDraftLocation } from '../../domain/places/placeDraft';
import { useCandidates } from './useCandidates';

type SaveProps = Pick<
  ComponentProps<typeof PlaceForm>,
  'onSave' | 'onSaved' | 'onDiscardDuplicate'
>;

/** The place form, completed from place data or with candidate locations to confirm. */
export function ImportForm({ source, ...saveProps }: SaveProps & { source: ImportSource }) {
  const { t } = useTranslation('importLink');
  const form = usePlaceForm(source.draft);
  const isExact = getDraftLocation(form.draft) !== null && !form.draft.isApproximate;
  const isLookingUp = useVenueLookup(form, isExact);
  const { candidates, status } = useCandidates(form, source);

  return (
    <PlaceForm
      {...saveProps}
      form={form}
      title={t('title')}
      subtitle={t(isLookingUp || status === 'loading' ? 'lookingUp' : 'subtitle')}
      candidates={candidates}
      locationNotice={
        source.query !== null && (
          <Notice
            tone={status === 'found' ? 'primary' : 'accent'}
            icon="location"
            title={t(status === 'found' ? 'candidates.confirmTitle' : 'candidates.missingTitle')}
            message={t(`candidates.${status}`)}
          />
        )
      }
    />
  );
}
