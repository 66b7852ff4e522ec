import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ProgressBar } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../styles/tokens';
import type { RunningTask } from './useFileImport';

export function ImportProgress({ task, onCancel }: { task: RunningTask; onCancel: () => void }) {
  const { t } = useTranslation(['files', 'common']);
  const { formatPercent } = useFormatters();
  const title = t(`progress.${task.phase}`);
  return (
    <Screen
      header={<Header title={t('start.title')} subtitle={task.fileName} hasBackButton />}
      footer={<Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />}
      contentStyle={styles.content}
    >
      <View>
        <EmptyState
          icon={task.phase === 'reading' ? 'document-text' : 'location'}
          title={title}
          message={t('progress.message')}
        />
      </View>
      <View style={styles.progress}>
        <ProgressBar label={title} progress={task.progress} />
        <Text variant="captionStrong" color="textSecondary" align="center">
          {formatPercent(task.progress)}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
});
