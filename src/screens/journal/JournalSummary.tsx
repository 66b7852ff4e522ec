import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/Progress';
import { StatisticTile } from '../../components/StatisticTile';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectTotals } from '../../store/journal/journalSelectors';
import { spacing } from '../../styles/tokens';
import { DueReviewNotice } from './DueReviewNotice';
import { useDueReviews } from './useDueReviews';
import { useStatistics } from './useStatistics';

export function JournalSummary() {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const totals = useAppSelector(selectTotals);
  const statistics = useStatistics(totals);
  const dueReviews = useDueReviews();
  const { bucketListCount: totalCount, bucketListVisitedCount: visitedCount } = totals;

  function openBucketList(): void {
    const listFilter = totalCount > 0 ? 'bucketList' : 'wishlist';
    navigation.navigate('Tabs', { screen: 'Map', params: { listFilter } });
  }

  return (
    <View style={styles.summary}>
      <Card style={styles.statistics}>
        {statistics.map((statistic) => (
          <StatisticTile key={statistic.label} {...statistic} />
        ))}
      </Card>
      <Card onPress={openBucketList} style={styles.bucketList}>
        <ProgressRing
          progress={totalCount > 0 ? visitedCount / totalCount : 0}
          label={t('bucketList.title')}
        />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t('bucketList.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {totalCount > 0
              ? t('bucketList.progress', { visitedCount, totalCount })
              : t('bucketList.empty')}
          </Text>
        </View>
        <Icon name="chevron-forward" color="textSecondary" />
      </Card>
      {dueReviews.map((plan) => (
        <DueReviewNotice key={plan.id} plan={plan} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  statistics: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  bucketList: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
