import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectTags } from '../../store/map/mapSelectors';
import { spacing } from '../../styles/tokens';
import { Chip, ChipRow } from '../Chip';
import { appendTag } from './placeFormSchema';
import { PlaceTextField } from './PlaceTextField';
import type { PlaceFormState } from './usePlaceForm';

const MAX_SUGGESTION_COUNT = 6;

export function TagFields({ form }: { form: PlaceFormState }) {
  const { t } = useTranslation('place');
  const [tags, newTag] = useWatch({ control: form.control, name: ['tags', 'newTag'] });
  const atlasTags = useAppSelector(selectTags);
  const typedTag = newTag.trim();
  const matchingTags = atlasTags
    .filter((tag) => !tags.includes(tag) && tag.toLowerCase().includes(typedTag.toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);

  async function addTag(tag: string) {
    form.editValues({ newTag: tag });
    if (await form.trigger('newTag')) form.editValues({ tags: appendTag(tags, tag), newTag: '' });
  }

  return (
    <View style={styles.fields}>
      <PlaceTextField
        form={form}
        name="newTag"
        placeholder={t('form.tagPlaceholder')}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void addTag(newTag)}
      />
      <ChipRow isWrapping>
        {tags.map((tag) => (
          <Chip
            key={tag}
            role="button"
            isSelected
            label={tag}
            trailingIcon="close"
            accessibilityLabel={t('form.removeTag', { tag })}
            onPress={() => form.editValues({ tags: tags.filter((other) => other !== tag) })}
          />
        ))}
        {appendTag(matchingTags, typedTag).map((tag) => (
          <Chip
            key={tag}
            icon="add"
            label={tag}
            accessibilityLabel={t('form.addTag', { tag })}
            onPress={() => void addTag(tag)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.xs } });
