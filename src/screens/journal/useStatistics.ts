import { useTranslation } from 'react-i18next';

import type { Statistic } from '../../components/StatisticTile';
import type { JournalTotals } from '../../domain/journal/totals';

export function useStatistics(totals: JournalTotals): Statistic[] {
  const { t } = useTranslation('journal');
  return [
    {
      icon: 'flag',
      value: totals.countryCount,
      label: t('totals.countries', { count: totals.countryCount }),
    },
    {
      icon: 'business',
      value: totals.cityCount,
      label: t('totals.cities', { count: totals.cityCount }),
    },
    { icon: 'location', value: totals.visitedCount, label: t('totals.visited') },
    { icon: 'bookmark', value: totals.wishlistCount, label: t('totals.wishlist') },
  ];
}
