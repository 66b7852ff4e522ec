import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../contexts/FeedbackContext';
import type { Place } from '../domain/model/place';

/** Returns `showSavedToast`, which confirms a new place and offers its details. */
export function useSavedToast() {
  const { t } = useTranslation('place');
  const navigation = useNavigation();
  const showToast = useToast();
  return ({ id, name }: Place) =>
    showToast({
      message: t('form.saved', { name }),
      action: {
        label: t('form.view'),
        onPress: () => navigation.navigate('PlaceDetails', { placeId: id }),
      },
    });
}
