import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useToast } from '../../../contexts/FeedbackContext';
import { formatCalendarDate } from '../../../domain/calendarDate';
import type { DatePlan } from '../../../domain/model/datePlan';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { moveDatePlan } from '../../../store/dates/datePlanThunks';
import { useAppDispatch } from '../../../store/hooks';

interface MovePlanSheetProps {
  isVisible: boolean;
  plan: DatePlan;
  onClose: () => void;
}

export function MovePlanSheet({ isVisible, plan, onClose }: MovePlanSheetProps) {
  const { t } = useTranslation('dates');
  const { clock } = useAdapters();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const date = pickedDate ?? formatCalendarDate(plan.plannedFor);

  function closeSheet(): void {
    setPickedDate(null);
    onClose();
  }

  function movePlan(): void {
    dispatch(moveDatePlan(plan, date));
    showToast({ message: t('upcoming.moved', { date: formatDate(date, 'weekdayLong') }) });
    closeSheet();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('upcoming.moveTitle')}
      onClose={closeSheet}
      footer={<Button label={t('upcoming.confirmMove')} onPress={() => runAction(movePlan)} />}
    >
      <DateField
        label={t('plan.date')}
        value={date}
        minimumDate={formatCalendarDate(clock.now())}
        onChange={setPickedDate}
      />
    </BottomSheet>
  );
}
