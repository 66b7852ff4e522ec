import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useConfirm } from '../../contexts/FeedbackContext';
import type { PreviousNote } from '../../domain/model/place';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreviousNotes } from '../../store/places/placeSelectors';
import { deletePreviousNote } from '../../store/places/placeThunks';
import { restorePreviousNote } from '../../store/places/restorePreviousNote';
import { spacing } from '../../styles/tokens';

export function PreviousNotesSection({ placeId }: { placeId: string }) {
  const { t } = useTranslation('place');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useGuardedAction();
  const { formatDate } = useFormatters();
  const notes = useAppSelector((state) => selectPreviousNotes(state, placeId));
  if (notes.length === 0) return null;

  async function dismissNote({ id }: PreviousNote) {
    const isConfirmed = await confirm({
      title: t('previousNotes.dismissTitle'),
      message: t('previousNotes.dismissMessage'),
      confirmLabel: t('previousNotes.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(deletePreviousNote(id));
  }

  return (
    <>
      <SectionTitle title={t('previousNotes.title')} />
      {notes.map((note) => (
        <Card key={note.id} style={styles.card}>
          <Text variant="caption" color="textSecondary">
            {t('previousNotes.replaced', { time: formatDate(note.replacedAt, 'dateTime') })}
          </Text>
          <Text selectable>{note.notes}</Text>
          <View style={styles.actions}>
            <Button
              label={t('previousNotes.dismiss')}
              variant="neutralText"
              size="compact"
              onPress={() => runAction(() => dismissNote(note))}
            />
            <Button
              label={t('previousNotes.restore')}
              variant="secondary"
              size="compact"
              onPress={() => runAction(() => dispatch(restorePreviousNote(note)))}
            />
          </View>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
