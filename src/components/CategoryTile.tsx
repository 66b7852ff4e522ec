import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { Category } from '../domain/model/place';
import { CATEGORY_ICONS, getCategoryColors } from '../styles/categories';
import { radius } from '../styles/tokens';

interface CategoryTileProps {
  category: Category;
  size?: number;
}

export function CategoryTile({ category, size = 48 }: CategoryTileProps) {
  const { foreground, container } = getCategoryColors(category, useTheme());
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: container }]}
    >
      <Ionicons name={CATEGORY_ICONS[category]} size={Math.round(size / 2.1)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
