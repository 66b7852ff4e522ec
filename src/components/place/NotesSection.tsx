import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../domain/model/place';
import { spacing } from '../../styles/tokens';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { SectionTitle } from '../SectionTitle';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';
import { Text } from '../Text';

interface NotesSectionProps {
  place: Place;
  /** Without it, a place with neither notes nor tags has no section. */
  onAdd?: () => void;
}

export function NotesSection({ place: { notes, tags }, onAdd }: NotesSectionProps) {
  const { t } = useTranslation('place');
  const hasNotes = notes.trim() !== '';
  const isEmpty = !hasNotes && tags.length === 0;
  if (isEmpty && !onAdd) return null;
  return (
    <>
      <SectionTitle title={t('notes.title')} />
      {isEmpty ? (
        <SettingsGroup>
          <SettingsRow icon="create-outline" label={t('notes.add')} onPress={onAdd} />
        </SettingsGroup>
      ) : (
        <Card style={styles.card}>
          {hasNotes && <Text selectable>{notes.trim()}</Text>}
          {tags.length > 0 && (
            <View style={styles.tags}>
              {tags.map((tag, index) => (
                <Badge key={index} label={tag} />
              ))}
            </View>
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
