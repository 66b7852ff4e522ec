import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ImportError } from '../../domain/import/ImportError';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/import/limits';

export function ImportFailure({ error, onPickFile }: { error: unknown; onPickFile: () => void }) {
  const { t } = useTranslation('files');
  const cause =
    error instanceof ImportError
      ? t(`errors.${error.code}`, {
          fileName: error.fileName,
          megabytes: MAX_FILE_MEGABYTES,
          rowCount: MAX_ROW_COUNT,
        })
      : t('errors.unreadable');
  return (
    <Screen header={<Header title={t('start.title')} hasBackButton />}>
      <EmptyState
        icon="warning"
        title={t('errors.title')}
        message={t('errors.unchanged', { cause })}
        action={{ label: t('chooseAnotherFile'), icon: 'folder-open', onPress: onPickFile }}
      />
    </Screen>
  );
}
