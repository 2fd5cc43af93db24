import { LegendList } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme/tokens';

import { LIST_KEYBOARD_PROPS } from './listKeyboardProps';
import { RowGroup } from './Rows';

interface CardListProps<Item> {
  rows: readonly Item[];
  /** A row is drawn again only when it is replaced. */
  renderRow: (row: Item) => ReactElement;
  header?: ReactNode;
  empty?: ReactElement;
}

/** The list lays out every row that it is given, so it gets them as she scrolls. */
const PAGE = 100;
const ROW_HEIGHT = 68;

/** A long list of records, one card each, that fills a pushed screen. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>) {
  const { rows, renderRow, header, empty } = props;
  const { bottom } = useSafeAreaInsets();
  const [limit, setLimit] = useState(PAGE);
  return (
    <LegendList
      data={useMemo(() => rows.slice(0, limit), [rows, limit])}
      recycleItems={false}
      {...LIST_KEYBOARD_PROPS}
      keyExtractor={({ id }) => id}
      estimatedItemSize={ROW_HEIGHT}
      onEndReached={() => rows.length > limit && setLimit(limit + PAGE)}
      contentContainerStyle={{
        padding: GUTTER,
        paddingBottom: bottom + GUTTER,
      }}
      ListHeaderComponent={header ? <View className="gap-4 pb-4">{header}</View> : undefined}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <View className="pb-2">
          <RowGroup>{renderRow(item)}</RowGroup>
        </View>
      )}
    />
  );
}
