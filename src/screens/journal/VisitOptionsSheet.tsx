import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import type { Visit } from '../../domain/model/visit';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import { joinDetails } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlace } from '../../store/places/placeSelectors';
import { deleteVisit } from '../../store/visits/visitThunks';

interface VisitOptionsSheetProps {
  isVisible: boolean;
  visit: Visit;
  onClose: () => void;
}

export function VisitOptionsSheet({ visit, ...sheetProps }: VisitOptionsSheetProps) {
  const { t } = useTranslation('journal');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showUndoToast = useUndoToast();
  const placeName = useAppSelector((state) => selectPlace(state, visit.placeId)?.name ?? '');

  function deleteWithUndo(): void {
    const undoChanges = dispatch(deleteVisit(visit));
    showUndoToast(t('visit.deleted'), undoChanges);
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={placeName}
      message={joinDetails(formatDate(visit.date, 'full'), visit.note)}
      options={[
        {
          label: t('visit.openPlace'),
          icon: 'location-outline',
          onPress: () => navigation.navigate('PlaceDetails', { placeId: visit.placeId }),
        },
        {
          label: t('visit.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('EditVisit', { visitId: visit.id }),
        },
        {
          label: t('visit.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => runAction(deleteWithUndo),
        },
      ]}
    />
  );
}
