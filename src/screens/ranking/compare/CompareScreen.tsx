import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';

import { Backdrop } from '../../../components/Overlay';
import type { StackScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectPlacesById } from '../../../store/places/placeSelectors';
import { ComparisonSheet } from './ComparisonSheet';

const ENTER_DURATION_MS = 260;

/** Ranks `placeId`, then each of `nextPlaceIds`. */
export function CompareScreen({ navigation, route }: StackScreenProps<'Compare'>) {
  const { placeId, nextPlaceIds = [], isJustVisited = false } = route.params;
  const placesById = useAppSelector(selectPlacesById);
  const [pendingIds, setPendingIds] = useState([placeId, ...nextPlaceIds]);
  const [currentId, ...remainingIds] = pendingIds.filter((id) => placesById.has(id));
  const place = currentId ? placesById.get(currentId) : undefined;

  const closeScreen = () => {
    if (navigation.isFocused()) navigation.goBack();
  };
  useEffect(() => {
    if (!place) navigation.goBack();
  }, [navigation, place]);

  return (
    <View style={styles.screen}>
      <Backdrop onPress={closeScreen} />
      {place && (
        <Animated.View entering={SlideInDown.duration(ENTER_DURATION_MS)} style={styles.sheet}>
          <ComparisonSheet
            key={`${place.id} ${place.category}`}
            place={place}
            isJustVisited={isJustVisited}
            remainingCount={remainingIds.length}
            onNext={remainingIds.length > 0 ? () => setPendingIds(remainingIds) : closeScreen}
            onShowRanking={() =>
              navigation.popTo('Tabs', { screen: 'Rankings', params: { category: place.category } })
            }
            onClose={closeScreen}
          />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, pointerEvents: 'box-none' },
});
