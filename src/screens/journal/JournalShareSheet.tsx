import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandCover } from '../../components/Cover';
import { ShareSheet } from '../../components/share/ShareSheet';
import { StatisticTile } from '../../components/StatisticTile';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectPublicTotals } from '../../store/journal/journalSelectors';
import { spacing } from '../../styles/tokens';
import { useStatistics } from './useStatistics';

interface JournalShareSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function JournalShareSheet(props: JournalShareSheetProps) {
  const { t } = useTranslation();
  return (
    <ShareSheet {...props} title={t('share.totalsSheetTitle')} fileName="pinfolio-journal.png">
      <PublicTotals />
    </ShareSheet>
  );
}

/** A component of its own, so that a closed sheet counts nothing. */
function PublicTotals() {
  const { t } = useTranslation();
  const statistics = useStatistics(useAppSelector(selectPublicTotals));
  return (
    <>
      <BrandCover style={styles.cover}>
        <Text variant="overline" color="onHeader" allowFontScaling={false}>
          {t('share.totalsOverline')}
        </Text>
        <Text variant="display" color="onHeader" allowFontScaling={false}>
          {t('share.totalsTitle')}
        </Text>
      </BrandCover>
      <View style={styles.statistics}>
        {statistics.map((statistic) => (
          <StatisticTile key={statistic.label} {...statistic} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 180, justifyContent: 'flex-end', padding: spacing.lg },
  statistics: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
});
