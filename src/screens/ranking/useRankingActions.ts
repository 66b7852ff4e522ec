import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../contexts/AdaptersContext';
import type { Place } from '../../domain/model/place';
import type { RankedPlace } from '../../domain/ranking/rankings';
import type { ActionSheetOption } from '../../components/ActionSheet';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useAppDispatch } from '../../store/hooks';
import { rankPlace, removeFromRanking } from '../../store/ranking/rankingThunks';

/** What the user can do to a ranked place, by dragging, from its sheet or with a screen reader. */
export function useRankingActions(isReorderable: boolean) {
  const { t } = useTranslation('ranking');
  const { haptics } = useAdapters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showUndoToast = useUndoToast();

  return useMemo(() => {
    function movePlace(place: Place, rankIndex: number) {
      runAction(() => {
        dispatch(rankPlace(place, rankIndex));
        haptics.play('decision');
      });
    }

    function removePlace({ id, name }: Place) {
      runAction(() => {
        const undoChanges = dispatch(removeFromRanking(id));
        haptics.play('warning');
        showUndoToast(t('options.removed', { name }), undoChanges);
      });
    }

    function getOptions({ place, rankIndex, rankedCount }: RankedPlace): ActionSheetOption[] {
      const options: (ActionSheetOption | false)[] = [
        isReorderable &&
          rankIndex > 0 && {
            label: t('options.moveUp'),
            icon: 'arrow-up',
            onPress: () => movePlace(place, rankIndex - 1),
          },
        isReorderable &&
          rankIndex < rankedCount - 1 && {
            label: t('options.moveDown'),
            icon: 'arrow-down',
            onPress: () => movePlace(place, rankIndex + 1),
          },
        rankedCount > 1 && {
          label: t('options.rankAgain'),
          icon: 'swap-horizontal',
          onPress: () => navigation.navigate('Compare', { placeId: place.id }),
        },
        {
          label: t('options.remove'),
          description: t('options.removeDescription'),
          icon: 'remove-circle-outline',
          isDestructive: true,
          onPress: () => removePlace(place),
        },
      ];
      return options.filter((option) => option !== false);
    }

    return { movePlace, getOptions };
  }, [dispatch, haptics, isReorderable, navigation, runAction, showUndoToast, t]);
}
