import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { Text } from '../../../components/Text';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useToast } from '../../../contexts/FeedbackContext';
import { formatCalendarDate } from '../../../domain/calendarDate';
import type { DateCriteria } from '../../../domain/dateIdeas/criteria';
import { getNextStart } from '../../../domain/dateIdeas/planTimes';
import type { DateIdea } from '../../../domain/dateIdeas/suggestDateIdeas';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { planDate } from '../../../store/dates/datePlanThunks';
import { requestNotificationPermission } from '../../../store/dates/reminderThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { IdeaRows } from '../ideas/IdeaRows';
import type { IdeaSelection } from '../ideas/useIdeaSelection';

interface PlanSheetProps {
  /** The ideas to choose from; null closes the sheet. */
  ideas: readonly DateIdea[] | null;
  selection: IdeaSelection;
  criteria: DateCriteria;
  onClose: () => void;
}

export function PlanSheet({ ideas, selection, criteria, onClose }: PlanSheetProps) {
  const { t } = useTranslation('dates');
  const { clock, haptics } = useAdapters();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const areRemindersEnabled = useAppSelector((state) => state.preferences.areRemindersEnabled);
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const date = pickedDate ?? formatCalendarDate(getNextStart(clock.now(), criteria.timeOfDay));

  function savePlan(): void {
    dispatch(planDate(selection.ideas, criteria, date));
    haptics.play('success');
    showToast({ message: t('plan.saved', { date: formatDate(date, 'weekdayLong') }) });
    selection.clear();
    setPickedDate(null);
    onClose();
    if (areRemindersEnabled)
      runAction(() => dispatch(requestNotificationPermission()), t('reminder.failed'));
  }

  return (
    <BottomSheet
      isVisible={ideas !== null}
      title={t('plan.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('plan.save')}
          icon="checkmark"
          isDisabled={selection.ideas.length === 0}
          onPress={() => runAction(savePlan)}
        />
      }
    >
      <DateField
        label={t('plan.date')}
        hint={t('plan.reminderHint')}
        value={date}
        minimumDate={formatCalendarDate(clock.now())}
        onChange={setPickedDate}
      />
      <Text variant="captionStrong" color="textSecondary">
        {t('plan.places')}
      </Text>
      <IdeaRows ideas={ideas ?? []} selection={selection} />
    </BottomSheet>
  );
}
