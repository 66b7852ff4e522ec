import { useTranslation } from 'react-i18next';

import type { Statistic } from '../../components/StatisticTile';
import type { JournalTotals } from '../../domain/journal/totals';

export function useStatistics(totals: JournalTotals): Statistic[] {
  const { t } = useTranslation('journal');
  return [
    { icon: 'flag', value: totals.countryCount, label: t('totals.countries') },
    { icon: 'business', value: totals.cityCount, label: t('totals.cities') },
    { icon: 'location', value: totals.visitedCount, label: t('totals.visited') },
    { icon: 'bookmark', value: totals.wishlistCount, label: t('totals.wishlist') },
  ];
}
