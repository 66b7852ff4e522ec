import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { SheetSurface } from '../../../components/SheetSurface';
import { StepIndicator } from '../../../components/StepIndicator';
import type { Place } from '../../../domain/model/place';
import { useBackButton } from '../../../hooks/useBackButton';
import { MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';
import { ComparisonQuestion } from './ComparisonQuestion';
import { ComparisonResult } from './ComparisonResult';
import { useComparison } from './useComparison';

interface ComparisonSheetProps {
  place: Place;
  isJustVisited: boolean;
  /** Number of places to rank after this one. */
  remainingCount: number;
  /** Called when this place is finished or skipped. */
  onNext: () => void;
  onShowRanking: () => void;
  onClose: () => void;
}

export function ComparisonSheet({
  place,
  isJustVisited,
  onClose,
  ...resultProps
}: ComparisonSheetProps) {
  const { t } = useTranslation(['ranking', 'common']);
  const { ranking, reference, answerCount, maxQuestionCount, hasFailed, submitAnswer, undoAnswer } =
    useComparison(place);
  const progress = t('compare.progress', {
    category: t(`common:categories.${place.category}`),
    number: answerCount + 1,
    maxCount: maxQuestionCount,
  });

  // Android's back button undoes an answer between questions; elsewhere it closes the sheet.
  const isBetweenQuestions = reference !== undefined && answerCount > 0;
  useBackButton(isBetweenQuestions, undoAnswer);

  const header = (
    <View style={styles.header}>
      <View style={styles.backButton}>
        {answerCount > 0 && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('compare.undoAnswer')}
            onPress={undoAnswer}
          />
        )}
      </View>
      <View style={styles.steps}>
        {reference && (
          <StepIndicator
            currentStep={answerCount + 1}
            stepCount={maxQuestionCount}
            label={progress}
          />
        )}
      </View>
      <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
    </View>
  );

  return (
    <SheetSurface label={t('compare.label')} header={header} onClose={onClose}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {hasFailed && <Notice tone="error" message={t('common:errors.saveFailed')} />}
        {reference ? (
          <ComparisonQuestion
            place={place}
            reference={reference}
            progress={progress}
            isJustVisited={isJustVisited}
            onAnswer={submitAnswer}
            onSkip={resultProps.onNext}
          />
        ) : (
          <ComparisonResult place={place} ranking={ranking} onClose={onClose} {...resultProps} />
        )}
      </ScrollView>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  backButton: { width: MIN_TOUCH_SIZE },
  steps: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
