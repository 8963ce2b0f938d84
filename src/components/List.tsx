import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';

/** These lists are filtered and sorted in place, where anchoring to a row would move the header. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** A virtualized list with the screen margins and the keyboard behaviour of a search screen. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxl },
});
