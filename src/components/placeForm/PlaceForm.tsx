import { useNavigation, StackActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../contexts/AdaptersContext';
import { PLACE_STATUSES, type Place, type PlaceFields } from '../../domain/model/place';
import { isSavedPlace } from '../../domain/places/placeDraft';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { formatLocality, joinDetails } from '../../i18n/formatters';
import { prefetchEvents } from '../../store/events/eventThunks';
import { useAppDispatch } from '../../store/hooks';
import { findDuplicatePlace } from '../../store/placeLookup/placeLookupThunks';
import { ActionSheet } from '../ActionSheet';
import { Button } from '../Button';
import { CategoryPicker } from '../CategoryPicker';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { SectionTitle } from '../SectionTitle';
import { SegmentedControl } from '../SegmentedControl';
import { SettingsGroup } from '../SettingsGroup';
import { SwitchRow } from '../SettingsRow';
import { LocationFields, type LocationFieldsProps } from './LocationFields';
import { readFormValues } from './placeFormValues';
import { PlaceTextField } from './PlaceTextField';
import { TagFields } from './TagFields';

interface PlaceFormProps extends LocationFieldsProps {
  title: string;
  subtitle?: string;
  /** Shown above the Save button. */
  notice?: ReactNode;
  /** Throws when the place cannot be saved; the form then keeps its values. */
  onSave: (fields: PlaceFields) => Place;
  /** Leaves the screen after `onSave`. */
  onSaved: (place: Place) => void;
  /** Called before an existing place opens instead of saving the draft. */
  onDiscardDuplicate?: () => void;
}

export function PlaceForm(props: PlaceFormProps) {
  const { form, title, subtitle, notice, onSave, onSaved, onDiscardDuplicate } = props;
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useAdapters();
  const runAction = useGuardedAction();
  const allowLeaving = useUnsavedChangesGuard(form.isEdited);
  const { isSubmitting } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const [duplicate, setDuplicate] = useState<{ place: Place; fields: PlaceFields } | null>(null);
  const [isDuplicateShown, setIsDuplicateShown] = useState(false);
  const [category, status, onBucketList, isPrivate] = useWatch({
    control: form.control,
    name: ['category', 'status', 'onBucketList', 'isPrivate'],
  });

  function saveFields(fields: PlaceFields) {
    const place = onSave(fields);
    void dispatch(prefetchEvents(place));
    setIsSaved(true);
    haptics.play('success');
    allowLeaving();
    onSaved(place);
  }

  function openDuplicate({ id }: Place) {
    onDiscardDuplicate?.();
    allowLeaving();
    navigation.dispatch(StackActions.replace('PlaceDetails', { placeId: id }));
  }

  const submitForm = form.handleSubmit(
    (values) => {
      const fields = readFormValues(values, form.draft);
      const place = isSavedPlace(form.draft) ? undefined : dispatch(findDuplicatePlace(fields));
      if (!place) return saveFields(fields);
      setDuplicate({ place, fields });
      setIsDuplicateShown(true);
    },
    () => haptics.play('error'),
  );

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} hasBackButton />}
      footer={
        <>
          {notice}
          <Button
            label={t('common:actions.save')}
            icon="checkmark"
            isDisabled={isSubmitting || isSaved}
            onPress={() => runAction(submitForm)}
          />
        </>
      }
    >
      <PlaceTextField
        form={form}
        name="name"
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
      />
      <CategoryPicker value={category} onChange={(value) => form.editValues({ category: value })} />
      <LocationFields {...props} />
      <SectionTitle title={t('form.personalTitle')} />
      <SegmentedControl
        label={t('form.labels.status')}
        options={PLACE_STATUSES.map((value) => ({ value, label: t(`common:statuses.${value}`) }))}
        value={status}
        onChange={(value) => form.editValues({ status: value })}
      />
      <PlaceTextField form={form} name="notes" placeholder={t('form.notesPlaceholder')} multiline />
      <TagFields form={form} />
      <SettingsGroup>
        <SwitchRow
          icon="star"
          label={t('bucketList')}
          value={onBucketList}
          onChange={(value) => form.editValues({ onBucketList: value })}
        />
        <SwitchRow
          icon="lock-closed"
          label={t('privacy.label')}
          description={t('privacy.description')}
          value={isPrivate}
          onChange={(value) => form.editValues({ isPrivate: value })}
        />
      </SettingsGroup>
      {duplicate && (
        <ActionSheet
          isVisible={isDuplicateShown}
          title={t('form.duplicate.title')}
          onClose={() => setIsDuplicateShown(false)}
          options={[
            {
              icon: 'open-outline',
              label: t('form.duplicate.open'),
              description: joinDetails(duplicate.place.name, formatLocality(duplicate.place)),
              onPress: () => runAction(() => openDuplicate(duplicate.place)),
            },
            {
              icon: 'add',
              label: t('form.duplicate.saveAnyway'),
              onPress: () => runAction(() => saveFields(duplicate.fields)),
            },
          ]}
        />
      )}
    </Screen>
  );
}
