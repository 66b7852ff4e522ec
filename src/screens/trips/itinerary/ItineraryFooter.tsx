import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useConfirm } from '../../../contexts/FeedbackContext';
import type { Trip } from '../../../domain/model/trip';
import { spacing } from '../../../styles/tokens';
import type { TripEditor } from '../useTripEditor';

interface ItineraryFooterProps {
  trip: Trip;
  editor: TripEditor;
  onSave: () => void;
}

export function ItineraryFooter({ trip, editor, onSave }: ItineraryFooterProps) {
  const { t } = useTranslation(['trips', 'common']);
  const confirm = useConfirm();

  async function discardDraft() {
    const isDiscarded =
      !editor.isEdited ||
      (await confirm({
        title: t('common:unsavedChanges.title'),
        message: t('common:unsavedChanges.message'),
        confirmLabel: t('common:unsavedChanges.discard'),
        cancelLabel: t('common:unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (isDiscarded) editor.stopEditing();
  }

  if (!editor.isEditing) {
    return (
      <Button
        label={t('itinerary.edit')}
        icon="create-outline"
        variant="secondary"
        onPress={() => editor.startEditing(trip)}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label={editor.isSaved ? t('common:actions.cancel') : t('itinerary.changePlan')}
        variant="secondary"
        style={styles.secondary}
        onPress={() => void discardDraft()}
      />
      <Button label={t('itinerary.save')} icon="checkmark" style={styles.main} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  secondary: { flexGrow: 1, flexShrink: 1 },
  main: { flexGrow: 3, flexShrink: 1 },
});
