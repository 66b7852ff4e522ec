import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SwitchRow } from '../../components/SettingsRow';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { requestNotificationPermission } from '../../store/dates/reminderThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { ChoiceRow } from './ChoiceRow';

const DISTANCE_UNITS = ['system', 'km', 'miles'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferencesSection() {
  const { t } = useTranslation('settings');
  const { linking } = useAdapters();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const preferences = useAppSelector((state) => state.preferences);
  const permission = useAppSelector((state) => state.notificationPermission);

  function toggleReminders(areRemindersEnabled: boolean) {
    dispatch(preferencesChanged({ areRemindersEnabled }));
    if (areRemindersEnabled) runAction(() => dispatch(requestNotificationPermission()));
  }

  return (
    <>
      <SettingsGroup title={t('preferences.title')}>
        <SwitchRow
          icon="notifications"
          label={t('preferences.reminders')}
          description={t('preferences.remindersDescription')}
          value={preferences.areRemindersEnabled}
          onChange={toggleReminders}
        />
        <ChoiceRow
          icon="speedometer"
          label={t('preferences.distanceUnit')}
          value={preferences.distanceUnit}
          values={DISTANCE_UNITS}
          getValueLabel={(unit) => t(`preferences.distanceUnits.${unit}`)}
          onChange={(distanceUnit) => dispatch(preferencesChanged({ distanceUnit }))}
        />
        <ChoiceRow
          icon="contrast"
          label={t('preferences.appearance')}
          value={preferences.appearance}
          values={APPEARANCES}
          getValueLabel={(appearance) => t(`preferences.appearances.${appearance}`)}
          onChange={(appearance) => dispatch(preferencesChanged({ appearance }))}
        />
      </SettingsGroup>
      {preferences.areRemindersEnabled && permission === 'denied' && (
        <Notice
          tone="accent"
          icon="notifications-off"
          message={t('preferences.notificationsDenied')}
          action={{
            label: t('preferences.openSystemSettings'),
            onPress: () => runAction(linking.openSystemSettings, t('about.openFailed')),
          }}
        />
      )}
    </>
  );
}
