import { yupResolver } from '@hookform/resolvers/yup';
import { subDays } from 'date-fns';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { Header } from '../../components/Header';
import { PlaceRow } from '../../components/PlaceRow';
import { Screen } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import { useAdapters } from '../../contexts/AdaptersContext';
import { formatCalendarDate } from '../../domain/calendarDate';
import { MAX_NOTES_LENGTH, type Place } from '../../domain/model/place';
import type { Visit } from '../../domain/model/visit';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { i18next } from '../../i18n';
import { formatLocality, joinDetails } from '../../i18n/formatters';

export type VisitFormValues = Pick<Visit, 'date' | 'note'>;

const visitSchema = object({
  date: string().required(),
  note: string()
    .defined()
    .trim()
    .max(MAX_NOTES_LENGTH, () =>
      i18next.t('ranking:visit.noteTooLong', { maxLength: MAX_NOTES_LENGTH }),
    ),
});

interface VisitFormProps {
  title: string;
  place: Place;
  initialValues: VisitFormValues;
  /** Throws when the visit cannot be saved; the form then keeps its values. */
  onSave: (values: VisitFormValues) => void;
  /** Leaves the screen after `onSave` or `onDelete`. */
  onFinish: () => void | Promise<void>;
  /** Adds a Delete button. Throws when the visit cannot be deleted. */
  onDelete?: () => void;
}

export function VisitForm({
  title,
  place,
  initialValues,
  onSave,
  onFinish,
  onDelete,
}: VisitFormProps) {
  const { t } = useTranslation(['ranking', 'common']);
  const { clock, haptics } = useAdapters();
  const runAction = useGuardedAction();
  const { control, handleSubmit, formState } = useForm<VisitFormValues>({
    defaultValues: initialValues,
    resolver: yupResolver(visitSchema),
  });
  const { field: dateField } = useController({ control, name: 'date' });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const recentDates = {
    today: formatCalendarDate(clock.now()),
    yesterday: formatCalendarDate(subDays(clock.now(), 1)),
  };

  async function commitAndLeave(commit: () => void) {
    commit();
    haptics.play('success');
    allowLeaving();
    await onFinish();
  }
  const submitForm = handleSubmit((values) => commitAndLeave(() => onSave(values)));

  return (
    <Screen
      header={<Header title={title} hasBackButton />}
      footer={
        <Button
          label={t('visit.save')}
          icon="checkmark"
          isDisabled={formState.isSubmitting || formState.isSubmitSuccessful}
          onPress={() => runAction(submitForm)}
        />
      }
    >
      <PlaceRow
        name={place.name}
        category={place.category}
        subtitle={joinDetails(t(`common:categories.${place.category}`), formatLocality(place))}
      />
      <DateField
        label={t('visit.date')}
        value={dateField.value}
        maximumDate={recentDates.today}
        onChange={dateField.onChange}
      />
      <ChipRow role="radiogroup" label={t('visit.recentDates')} isWrapping>
        {(['today', 'yesterday'] as const).map((day) => (
          <Chip
            key={day}
            role="radio"
            label={t(`visit.${day}`)}
            isSelected={dateField.value === recentDates[day]}
            onPress={() => dateField.onChange(recentDates[day])}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="note"
        label={t('visit.note')}
        placeholder={t('visit.notePlaceholder')}
        multiline
      />
      {onDelete && (
        <Button
          label={t('visit.delete')}
          icon="trash-outline"
          variant="destructiveText"
          onPress={() => runAction(() => commitAndLeave(onDelete))}
        />
      )}
    </Screen>
  );
}
