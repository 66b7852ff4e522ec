import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function RestoreStart({ onPickFile }: { onPickFile: () => void }) {
  const { t } = useTranslation('files');
  return (
    <Screen header={<Header title={t('restore.title')} hasBackButton />}>
      <EmptyState
        icon="time"
        title={t('restore.heading')}
        message={t('restore.message')}
        action={{ label: t('restore.chooseBackup'), icon: 'folder-open', onPress: onPickFile }}
      />
    </Screen>
  );
}
