import { useTranslation } from 'react-i18next';

import { useUndoToast } from '../../hooks/useUndoToast';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlace } from '../../store/places/placeSelectors';
import { deleteVisit, updateVisit } from '../../store/visits/visitThunks';
import { MissingVisit } from './MissingVisit';
import { VisitForm } from './VisitForm';

export function EditVisitScreen({ navigation, route }: StackScreenProps<'EditVisit'>) {
  const { t } = useTranslation('ranking');
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const visit = useAppSelector((state) => state.atlas.visit.get(route.params.visitId));
  const place = useAppSelector((state) => visit && selectPlace(state, visit.placeId));

  if (!visit || !place) return <MissingVisit title={t('visit.editTitle')} />;

  const deleteWithUndo = () => {
    const undoChanges = dispatch(deleteVisit(visit));
    showUndoToast(t('visit.deleted'), undoChanges);
  };

  return (
    <VisitForm
      title={t('visit.editTitle')}
      place={place}
      initialValues={{ date: visit.date, note: visit.note }}
      onSave={(values) => dispatch(updateVisit({ ...visit, ...values }))}
      onFinish={() => navigation.goBack()}
      onDelete={deleteWithUndo}
    />
  );
}
