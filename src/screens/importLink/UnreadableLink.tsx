import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { MAX_SHARED_TEXT_LENGTH, parseMapLink } from '../../domain/links/parseMapLink';

interface UnreadableLinkProps {
  text: string;
  onEnterManually: () => void;
}

export function UnreadableLink({ text: initialText, onEnterManually }: UnreadableLinkProps) {
  const { t } = useTranslation(['importLink', 'common']);
  const navigation = useNavigation();
  // One character past the limit keeps the error, without laying out megabytes of text.
  const [text, setText] = useState(() => initialText.slice(0, MAX_SHARED_TEXT_LENGTH + 1));
  const [hasError, setHasError] = useState(true);
  const error =
    text.length > MAX_SHARED_TEXT_LENGTH
      ? t('unreadable.tooLong', { maxLength: MAX_SHARED_TEXT_LENGTH })
      : t('unreadable.fieldError');

  function retryImport() {
    if (parseMapLink(text).type === 'unreadable') setHasError(true);
    else navigation.dispatch(StackActions.replace('ImportLink', { text }));
  }

  return (
    <Screen
      header={<Header title={t('title')} hasBackButton />}
      footer={<Button label={t('enterManually')} icon="create-outline" onPress={onEnterManually} />}
    >
      <EmptyState
        isCompact
        icon="unlink"
        title={t('unreadable.title')}
        message={t('unreadable.message')}
      />
      <TextField
        label={t('unreadable.field')}
        value={text}
        error={hasError ? error : undefined}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(nextText) => {
          setText(nextText);
          setHasError(false);
        }}
      />
      <Button label={t('common:actions.retry')} variant="secondary" onPress={retryImport} />
    </Screen>
  );
}
