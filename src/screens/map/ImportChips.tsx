import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Chip } from '../../components/Chip';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/FeedbackContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedImports } from '../../store/importQueue/importQueueSelectors';
import { spacing } from '../../styles/tokens';

/** Returns whether the clipboard holds a link, without reading it, and a function to dismiss it. */
function useClipboardLink() {
  const { clipboard, appState } = useAdapters();
  const [hasLink, setHasLink] = useState(false);

  useEffect(() => {
    const refresh = () => void clipboard.hasLink().then(setHasLink, () => setHasLink(false));
    refresh();
    const unsubscribeFromClipboard = clipboard.subscribe(refresh);
    const unsubscribeFromAppState = appState.subscribe((isForeground) => isForeground && refresh());
    return () => {
      unsubscribeFromClipboard();
      unsubscribeFromAppState();
    };
  }, [appState, clipboard]);

  return { hasLink, dismissLink: () => setHasLink(false) };
}

export function ImportChips({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { clipboard } = useAdapters();
  const showToast = useToast();
  const runAction = useGuardedAction();
  const { hasLink, dismissLink } = useClipboardLink();
  const waitingCount = useAppSelector((state) => selectQueuedImports(state).length);

  async function pasteLink() {
    const text = await clipboard.readText();
    if (text === '') return showToast({ message: t('imports.pasteFailed') });
    dismissLink();
    navigation.navigate('ImportLink', { text });
  }

  return (
    <View style={[styles.row, style]}>
      {hasLink && (
        <Chip
          variant="accent"
          icon="link"
          label={t('imports.pasteLink')}
          onPress={() => runAction(pasteLink, t('imports.pasteFailed'))}
        />
      )}
      {waitingCount > 0 && (
        <Chip
          variant="accent"
          icon="time"
          label={t('imports.waiting', { count: waitingCount })}
          onPress={() => navigation.navigate('ImportQueue')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, pointerEvents: 'box-none' },
});
