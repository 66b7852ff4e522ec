import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import type { Visit } from '../../domain/model/visit';
import { useFormatters } from '../../hooks/useFormatters';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectJournalRows } from '../../store/journal/journalSelectors';
import { spacing } from '../../styles/tokens';
import { JournalShareSheet } from './JournalShareSheet';
import { JournalSummary } from './JournalSummary';
import { VisitOptionsSheet } from './VisitOptionsSheet';
import { VisitRow } from './VisitRow';

export function JournalScreen({ navigation }: TabScreenProps<'Journal'>) {
  const { t } = useTranslation('journal');
  const { formatDate } = useFormatters();
  const rows = useAppSelector(selectJournalRows);
  const [openSheet, setOpenSheet] = useState<'share' | 'visit' | null>(null);
  const [selectedVisit, setSelectedVisit] = useState<Visit | null>(null);

  const openVisitOptions = useCallback((visit: Visit) => {
    setSelectedVisit(visit);
    setOpenSheet('visit');
  }, []);
  const closeSheet = () => setOpenSheet(null);

  const shareButton = (
    <IconButton
      variant="header"
      icon="share-outline"
      label={t('share')}
      onPress={() => setOpenSheet('share')}
    />
  );
  const findAction = {
    label: t('empty.action'),
    icon: 'search',
    onPress: () => navigation.navigate('Map', { isSearchFocused: true }),
  } as const;

  return (
    <Screen
      header={<Header title={t('title')} subtitle={t('subtitle')} actions={shareButton} />}
      isScrollable={false}
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={JournalSummary}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="book"
            title={t('empty.title')}
            message={t('empty.message')}
            action={findAction}
          />
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            {typeof item === 'string' ? (
              <SectionTitle title={formatDate(item, 'monthYear')} />
            ) : (
              <VisitRow visit={item} onPress={openVisitOptions} />
            )}
          </View>
        )}
      />
      <JournalShareSheet isVisible={openSheet === 'share'} onClose={closeSheet} />
      {selectedVisit && (
        <VisitOptionsSheet
          isVisible={openSheet === 'visit'}
          visit={selectedVisit}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
});
