import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import {
  Keyboard,
  RefreshControl,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../theme';

/** These lists are filtered and sorted in place, where anchoring to a row would move the header. */
const NO_SCROLL_ANCHOR = { disabled: true };

/**
 * FlashList throws when a layout event arrives for an index that it no longer has
 * (https://github.com/Shopify/flash-list/issues/2291).
 */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent) {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...props} onLayout={reportLayout} />;
}

/** A virtualized list with the screen margins and the keyboard behaviour of a search screen. */
export function List<Item>({
  refreshing,
  onRefresh,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom }}
      refreshControl={
        onRefresh ? (
          <RefreshControl
            refreshing={refreshing ?? false}
            onRefresh={onRefresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        ) : undefined
      }
      {...props}
    />
  );
}
