import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type ActionSheetOption } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useAdapters } from '../../contexts/AdaptersContext';
import { getDirectionsUrl } from '../../domain/links/directionsUrl';
import type { Place } from '../../domain/model/place';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { formatLocality } from '../../i18n/formatters';

export function PlaceMenu({ place, onDelete }: { place: Place; onDelete: () => void }) {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  const { files } = useAdapters();
  const runAction = useGuardedAction();
  const [isOpen, setIsOpen] = useState(false);

  function sharePlace() {
    const lines = [
      place.name,
      place.address ?? formatLocality(place),
      getDirectionsUrl(place, 'google'),
    ];
    return files.shareText(lines.filter(Boolean).join('\n'));
  }

  const rankOption: ActionSheetOption = {
    icon: 'trophy-outline',
    label: t('menu.rank'),
    onPress: () => navigation.navigate('Compare', { placeId: place.id }),
  };
  const options: ActionSheetOption[] = [
    ...(place.status === 'visited' ? [rankOption] : []),
    {
      icon: 'share-outline',
      label: t('menu.share'),
      onPress: () => runAction(sharePlace, t('menu.shareFailed')),
    },
    { icon: 'trash-outline', label: t('menu.delete'), isDestructive: true, onPress: onDelete },
  ];

  return (
    <>
      <IconButton
        variant="cover"
        icon="ellipsis-horizontal"
        label={t('menu.open')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={place.name}
        options={options}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
