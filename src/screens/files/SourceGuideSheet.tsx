import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import type { files } from '../../i18n/en/files';
import { spacing } from '../../styles/tokens';

const TAKEOUT_URL = 'https://takeout.google.com/';

export type ImportSource = keyof typeof files.sources;

interface SourceGuideSheetProps {
  source: ImportSource;
  isVisible: boolean;
  onClose: () => void;
  onPickFile: () => void;
}

/** Explains how to get a file out of another app. */
export function SourceGuideSheet({
  source,
  isVisible,
  onClose,
  onPickFile,
}: SourceGuideSheetProps) {
  const { t } = useTranslation('files');
  const { linking } = useAdapters();
  const runAction = useGuardedAction();
  const steps: readonly string[] = t(`sources.${source}.steps`, { returnObjects: true });
  return (
    <BottomSheet title={t(`sources.${source}.label`)} isVisible={isVisible} onClose={onClose}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Badge label={String(index + 1)} />
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
      {source === 'googleMaps' && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('start.openTakeout')}
          onPress={() => runAction(() => linking.openUrl(TAKEOUT_URL), t('start.linkFailed'))}
        />
      )}
      <Button
        icon="folder-open"
        label={t('chooseFile')}
        onPress={() => {
          onClose();
          onPickFile();
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});
