import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useAdapters } from '../../../contexts/AdaptersContext';

interface CenterPromptProps {
  status: 'undetermined' | 'denied' | 'unavailable';
  onUseLocation: () => void;
  onPickCenter: () => void;
}

/** Asks where to look while the device's position is not known. */
export function CenterPrompt({ status, onUseLocation, onPickCenter }: CenterPromptProps) {
  const { t } = useTranslation('dates');
  const { linking } = useAdapters();
  const locateAction = {
    label: t('center.useLocation'),
    icon: 'locate',
    onPress: onUseLocation,
  } as const;
  const pickAction = {
    label: t('center.pick'),
    icon: 'map-outline',
    onPress: onPickCenter,
  } as const;
  const settingsAction = {
    label: t('center.openSettings'),
    onPress: () => void linking.openSystemSettings(),
  };
  const [action, secondaryAction] = {
    undetermined: [locateAction, pickAction],
    denied: [pickAction, settingsAction],
    unavailable: [pickAction, locateAction],
  }[status];

  return (
    <EmptyState
      icon="heart"
      title={t('center.title')}
      message={t(`center.${status}`)}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
