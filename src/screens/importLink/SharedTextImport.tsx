import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { createLinkImport } from '../../domain/links/linkImport';
import { MAX_SHARED_TEXT_LENGTH, parseMapLink } from '../../domain/links/parseMapLink';
import { useAppDispatch } from '../../store/hooks';
import { savePlace } from '../../store/places/placeThunks';
import { ImportForm } from './ImportForm';
import { ShortLinkImport } from './ShortLinkImport';
import { UnreadableLink } from './UnreadableLink';

export function SharedTextImport({ text }: { text: string }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isManual, setIsManual] = useState(false);
  const target = useMemo(() => parseMapLink(text), [text]);
  const source = useMemo(
    () => createLinkImport(text.length > MAX_SHARED_TEXT_LENGTH ? '' : text),
    [text],
  );

  if (target.type === 'short_link') return <ShortLinkImport url={target.url} sharedText={text} />;
  if (target.type === 'unreadable' && !isManual)
    return <UnreadableLink text={text} onEnterManually={() => setIsManual(true)} />;
  return (
    <ImportForm
      source={source}
      onSave={(fields) => dispatch(savePlace(fields))}
      onSaved={({ id }) =>
        navigation.dispatch(StackActions.replace('PlaceDetails', { placeId: id }))
      }
    />
  );
}
