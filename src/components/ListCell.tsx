import { useFlashListContext } from '@shopify/flash-list';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * Drops late layout events. FlashList throws when one arrives for an index that it no longer
 * has (https://github.com/Shopify/flash-list/issues/2291).
 */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent) {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...props} onLayout={reportLayout} />;
}
