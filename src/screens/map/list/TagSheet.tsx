import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { TextField } from '../../../components/TextField';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH, type Place } from '../../../domain/model/place';
import {
  createAddTagEdit,
  createRemoveTagEdit,
  hasTag,
  type PlaceEdit,
} from '../../../domain/places/bulkEdit';
import { countValues } from '../../../domain/places/placeFilter';
import { useAppSelector } from '../../../store/hooks';
import { selectTags } from '../../../store/map/mapSelectors';

const MAX_SUGGESTION_COUNT = 12;

interface TagSheetProps {
  isVisible: boolean;
  places: readonly Place[];
  onEdit: (edit: PlaceEdit) => void;
  onClose: () => void;
}

export function TagSheet({ places, onEdit, ...props }: TagSheetProps) {
  const { t } = useTranslation('map');
  return (
    <BottomSheet {...props} title={t('bulk.tag.title', { count: places.length })}>
      <TagForm places={places} onEdit={onEdit} />
    </BottomSheet>
  );
}

function TagForm({ places, onEdit }: Pick<TagSheetProps, 'places' | 'onEdit'>) {
  const { t } = useTranslation('map');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const atlasTags = useAppSelector(selectTags);
  const typedTag = text.trim();
  const matchesText = (tag: string) => tag.toLowerCase().includes(typedTag.toLowerCase());
  const suggestedTags = atlasTags
    .filter((tag) => matchesText(tag) && !places.every((place) => hasTag(place, tag)))
    .slice(0, MAX_SUGGESTION_COUNT);
  const removableTags = countValues(places.flatMap(({ tags }) => tags))
    .map(({ value }) => value)
    .filter(matchesText)
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTag(tag: string) {
    if (tag === '') return setError(t('bulk.tag.blank'));
    const fullPlace = places.find(
      (place) => place.tags.length >= MAX_TAG_COUNT && !hasTag(place, tag),
    );
    if (fullPlace)
      return setError(t('bulk.tag.full', { name: fullPlace.name, max: MAX_TAG_COUNT }));
    const existingTag = atlasTags.find((other) => other.toLowerCase() === tag.toLowerCase());
    onEdit(createAddTagEdit(existingTag ?? tag));
  }

  return (
    <>
      <TextField
        label={t('bulk.tag.field')}
        value={text}
        error={error}
        maxLength={MAX_TAG_LENGTH}
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={() => addTag(typedTag)}
      />
      <Button label={t('bulk.tag.submit')} onPress={() => addTag(typedTag)} />
      <TagChips action="add" tags={suggestedTags} onPress={addTag} />
      <TagChips
        action="remove"
        tags={removableTags}
        onPress={(tag) => onEdit(createRemoveTagEdit(tag))}
      />
    </>
  );
}

interface TagChipsProps {
  action: 'add' | 'remove';
  tags: readonly string[];
  onPress: (tag: string) => void;
}

function TagChips({ action, tags, onPress }: TagChipsProps) {
  const { t } = useTranslation('map');
  if (tags.length === 0) return null;
  return (
    <Field label={t(`bulk.tag.${action}.heading`)}>
      <ChipRow isWrapping>
        {tags.map((tag) => (
          <Chip
            key={tag}
            icon={action}
            label={tag}
            accessibilityLabel={t(`bulk.tag.${action}.label`, { tag })}
            onPress={() => onPress(tag)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
