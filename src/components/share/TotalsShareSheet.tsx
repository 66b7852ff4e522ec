import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { BrandCover } from '../Cover';
import { StatisticTile, type Statistic } from '../StatisticTile';
import { Text } from '../Text';
import { ShareSheet } from './ShareSheet';

interface TotalsShareSheetProps {
  isVisible: boolean;
  /** Totals that do not count private places. */
  statistics: readonly Statistic[];
  onClose: () => void;
}

export function TotalsShareSheet({ statistics, ...sheetProps }: TotalsShareSheetProps) {
  const { t } = useTranslation();
  return (
    <ShareSheet {...sheetProps} title={t('share.totalsSheetTitle')} fileName="pinfolio-journal.png">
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
    </ShareSheet>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 180, justifyContent: 'flex-end', padding: spacing.lg },
  statistics: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
});
