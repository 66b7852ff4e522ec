import { MAX_TAG_COUNT, type Place, type PlaceFields } from '../model/place';

type EditableFields = Partial<
  Pick<PlaceFields, 'status' | 'category' | 'onBucketList' | 'isPrivate' | 'tags'>
>;

/** Returns the fields to change, or null to leave the place as it is. */
export type PlaceEdit = (place: Place) => EditableFields | null;

export function createFieldEdit<Field extends Exclude<keyof EditableFields, 'tags'>>(
  field: Field,
  value: Place[Field],
): PlaceEdit {
  return (place) => (place[field] === value ? null : { [field]: value });
}

export function hasTag({ tags }: { tags: readonly string[] }, tag: string): boolean {
  return tags.some((existingTag) => existingTag.toLowerCase() === tag.toLowerCase());
}

/** Skips places that have the tag in any letter case, or have `MAX_TAG_COUNT` tags. */
export function createAddTagEdit(tag: string): PlaceEdit {
  return (place) =>
    hasTag(place, tag) || place.tags.length >= MAX_TAG_COUNT
      ? null
      : { tags: [...place.tags, tag] };
}

export function createRemoveTagEdit(tag: string): PlaceEdit {
  return ({ tags }) =>
    tags.includes(tag) ? { tags: tags.filter((other) => other !== tag) } : null;
}
