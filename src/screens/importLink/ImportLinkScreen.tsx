import { useSavedToast } from '../../hooks/useSavedToast';
import type { StackScreenProps } from '../../navigation/routes';
import { QueuedItemImport } from './QueuedItemImport';
import { SharedTextImport } from './SharedTextImport';

export function ImportLinkScreen({
  navigation,
  route: { params },
}: StackScreenProps<'ImportLink'>) {
  const showSavedToast = useSavedToast();
  if ('text' in params) return <SharedTextImport key={params.text} text={params.text} />;
  return (
    <QueuedItemImport
      key={params.queuedImportId}
      itemId={params.queuedImportId}
      onSaved={(place) => {
        navigation.goBack();
        showSavedToast(place);
      }}
    />
  );
}
