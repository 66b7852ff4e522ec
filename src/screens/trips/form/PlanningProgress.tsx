import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/Progress';
import { SkeletonRows } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { SLOT_KINDS } from '../../../domain/model/trip';
import { PLANNING_STAGES, type PlanningStage } from '../../../domain/trips/planning/planTrip';
import { spacing } from '../../../styles/tokens';

export function PlanningProgress({ stage }: { stage: PlanningStage }) {
  const { t } = useTranslation('trips');
  const progress = (PLANNING_STAGES.indexOf(stage) + 1) / (PLANNING_STAGES.length + 1);
  return (
    <>
      <Card style={styles.card}>
        <Text variant="heading" aria-live="polite">
          {t(`progress.${stage}`)}
        </Text>
        <ProgressBar progress={progress} label={t('progress.label')} />
      </Card>
      <SkeletonRows rowCount={SLOT_KINDS.length} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
