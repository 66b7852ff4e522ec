import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import { BottomSheet } from './BottomSheet';

/** A longer list gets a sheet of full height and is virtualized. */
const MAX_FITTED_ITEM_COUNT = 12;

interface ListSheetProps<Item> {
  isVisible: boolean;
  title: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onClose: () => void;
}

export function ListSheet<Item>({ items, getKey, renderItem, ...props }: ListSheetProps<Item>) {
  if (items.length <= MAX_FITTED_ITEM_COUNT) {
    return (
      <BottomSheet {...props}>
        <View>
          {items.map((item) => (
            <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
          ))}
        </View>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet {...props} isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
