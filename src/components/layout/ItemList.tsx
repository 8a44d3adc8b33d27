import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { BodyContext, PADDED_BODY } from './BodyContext';
import { useScrollProps, type RefreshHandler } from './useScrollProps';

export interface ItemListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh'
> {
  onRefresh?: RefreshHandler;
  ref?: Ref<FlashListRef<Item>>;
}

// By default FlashList anchors the first visible row, which hides an item inserted above it.
const UNANCHORED_SCROLL_POSITION = { disabled: true };

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A FlashList with the gutter, a gap between items, the bottom inset and pull-to-refresh. */
export function ItemList<Item>({
  onRefresh,
  contentContainerStyle,
  ...listProps
}: ItemListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <BodyContext value={PADDED_BODY}>
      <FlashList
        {...scrollProps}
        contentContainerStyle={[
          scrollProps.contentContainerStyle,
          contentContainerStyle,
        ]}
        maintainVisibleContentPosition={UNANCHORED_SCROLL_POSITION}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponentStyle={styles.footer}
        {...listProps}
      />
    </BodyContext>
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
