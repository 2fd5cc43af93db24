import { LegendList } from '@legendapp/list/react-native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GUTTER } from '@/theme/tokens';

interface JoinedListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  footer?: ReactElement;
  /** Room under the last row, besides the gutter. */
  bottomInset?: number;
}

const ROW_HEIGHT = 58;

const keyOf = ({ id }: { id: string }) => id;

/** Looks like a `RowGroup`, for more rows than can be mounted at once. It scrolls and pads itself. */
export function JoinedList<Item extends { id: string }>(props: JoinedListProps<Item>) {
  const { items, renderRow, header, empty, footer, bottomInset = 0 } = props;
  return (
    <LegendList
      data={items}
      // A row's corners depend on its place among the others.
      extraData={items}
      keyExtractor={keyOf}
      estimatedItemSize={ROW_HEIGHT}
      recycleItems
      contentContainerStyle={{ padding: GUTTER, paddingBottom: GUTTER + bottomInset }}
      ListHeaderComponent={header && <View className="gap-4 pb-4">{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer && <View className="gap-4 pt-4">{footer}</View>}
      renderItem={({ item, index }) => (
        <View
          className={clsx(
            'overflow-hidden border-x border-t border-line bg-card',
            index === 0 && 'rounded-t-row',
            index === items.length - 1 && 'rounded-b-row border-b',
          )}
        >
          {renderRow(item)}
        </View>
      )}
    />
  );
}
