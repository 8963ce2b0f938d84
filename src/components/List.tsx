import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useState, type Ref } from 'react';
import { Keyboard, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../theme';
import { ListCell } from './ListCell';

/** These lists are filtered and sorted in place, where anchoring to a row would move the header. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** About one row of posters. FlashList's default is 250 on phones and 500 in a browser. */
const DRAW_DISTANCE = 250;

/**
 * FlashList updates its layouts during render. If React discarded that render, as it does with an
 * interrupted background render, the list would keep rows that its data does not have.
 */
function useCommittedValue<Value>(value: Value): Value {
  const [committedValue, setCommittedValue] = useState(value);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- Only an effect runs after a commit.
  useLayoutEffect(() => setCommittedValue(value), [value]);
  return committedValue;
}

/** A virtualized list with the screen margins and the keyboard behaviour of a search screen. */
export function List<Item>({
  data,
  refreshing,
  onRefresh,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const committedData = useCommittedValue(data);
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  return (
    <FlashList
      data={committedData}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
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
