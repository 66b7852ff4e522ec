import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { MissingPlace } from '../../components/place/MissingPlace';
import { PlaceForm } from '../../components/placeForm/PlaceForm';
import { getChangedFields } from '../../components/placeForm/placeFormValues';
import { usePlaceForm } from '../../components/placeForm/usePlaceForm';
import { useVenueLookup } from '../../components/placeForm/useVenueLookup';
import type { Place, PlaceFields } from '../../domain/model/place';
import { useSavedToast } from '../../hooks/useSavedToast';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlace } from '../../store/places/placeSelectors';
import { savePlace, updatePlace } from '../../store/places/placeThunks';

export function PlaceFormScreen({ route: { params } }: StackScreenProps<'PlaceForm'>) {
  const place = useAppSelector((state) =>
    'placeId' in params ? selectPlace(state, params.placeId) : undefined,
  );
  // An edit is compared with the place as it was opened, whatever sync does to it meanwhile.
  const [initialPlace] = useState(place);
  if ('draft' in params) return <NewPlaceForm {...params} />;
  if (!initialPlace) return <MissingPlace />;
  return <EditPlaceForm initialPlace={initialPlace} currentPlace={place} />;
}

interface NewPlaceFormProps {
  draft: PlaceFields;
  isFromLongPress?: boolean;
}

function NewPlaceForm({ draft, isFromLongPress = false }: NewPlaceFormProps) {
  const { t } = useTranslation('place');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSavedToast = useSavedToast();
  const form = usePlaceForm(draft);
  const isLookingUp = useVenueLookup(form, isFromLongPress);
  return (
    <PlaceForm
      form={form}
      title={t('form.newTitle')}
      subtitle={isLookingUp ? t('form.lookingUp') : undefined}
      onSave={(fields) => dispatch(savePlace(fields))}
      onSaved={(place) => {
        navigation.goBack();
        showSavedToast(place);
      }}
    />
  );
}

interface EditPlaceFormProps {
  initialPlace: Place;
  /** Undefined after another device has deleted the place. */
  currentPlace: Place | undefined;
}

function EditPlaceForm({ initialPlace, currentPlace }: EditPlaceFormProps) {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = usePlaceForm(initialPlace);
  const [category, status] = useWatch({ control: form.control, name: ['category', 'status'] });
  const isRanked = useAppSelector((state) => state.atlas.rankingEntry.has(initialPlace.id));
  const isLeavingRanking =
    isRanked && (category !== initialPlace.category || status !== initialPlace.status);

  function saveChanges(fields: PlaceFields): Place {
    if (!currentPlace) return dispatch(savePlace(fields));
    const changedFields = getChangedFields(initialPlace, fields);
    if (Object.keys(changedFields).length > 0)
      dispatch(updatePlace(currentPlace.id, changedFields));
    return { ...currentPlace, ...changedFields };
  }

  function renderNotice() {
    if (!currentPlace) return <Notice tone="error" message={t('form.deletedMeanwhile')} />;
    if (!isLeavingRanking) return null;
    const categoryName = t(`common:categories.${initialPlace.category}`);
    return <Notice tone="accent" message={t('form.leavesRanking', { category: categoryName })} />;
  }

  return (
    <PlaceForm
      form={form}
      title={t('form.editTitle')}
      notice={renderNotice()}
      onSave={saveChanges}
      onSaved={({ id }) => {
        if (currentPlace) navigation.goBack();
        else navigation.navigate('PlaceDetails', { placeId: id }, { pop: true });
      }}
    />
  );
}
