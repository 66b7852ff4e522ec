import { TotalsShareSheet } from '../../components/share/TotalsShareSheet';
import { useAppSelector } from '../../store/hooks';
import { selectPublicTotals } from '../../store/journal/journalSelectors';
import { useStatistics } from './useStatistics';

interface JournalShareSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function JournalShareSheet(props: JournalShareSheetProps) {
  const statistics = useStatistics(useAppSelector(selectPublicTotals));
  return <TotalsShareSheet {...props} statistics={statistics} />;
}
