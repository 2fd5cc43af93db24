import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDrawDistance } from '@/hooks/useDrawDistance';
import type { Client } from '@/types/client';

import { LIST_KEYBOARD_PROPS } from '../../common/listKeyboardProps';
import { ClientRow } from './ClientRow';

const ESTIMATED_ROW_HEIGHT = 84;
/** LegendList recomputes the position of every item when `data` changes, so `data` is paginated. */
const INITIAL_ROW_LIMIT = 60;

interface ClientListProps {
  clients: readonly Client[];
  /** A new value resets the scroll offset and the pagination. */
  resetKey: string;
  showsSpend?: boolean;
  paddingBottom?: number;
  onPress: (client: Client) => unknown;
}

export function ClientList(props: ClientListProps) {
  const { clients, resetKey, showsSpend, paddingBottom, onPress } = props;
  const rowProps = useMemo(() => ({ showsSpend, onPress }), [showsSpend, onPress]);
  const listRef = useRef<LegendListRef>(null);
  const [pagination, setPagination] = useState({ resetKey, rowLimit: INITIAL_ROW_LIMIT });
  const rowLimit = pagination.resetKey === resetKey ? pagination.rowLimit : INITIAL_ROW_LIMIT;
  const { drawDistance, onScrollBeginDrag } = useDrawDistance(resetKey);
  const loadedClients = useMemo(() => clients.slice(0, rowLimit), [clients, rowLimit]);

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  function handleScrollStart() {
    Keyboard.dismiss();
    onScrollBeginDrag();
  }

  function loadMoreRows() {
    if (rowLimit < clients.length) setPagination({ resetKey, rowLimit: rowLimit * 2 });
  }

  return (
    <LegendList
      ref={listRef}
      data={loadedClients}
      recycleItems
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ClientRow client={item} {...rowProps} />}
      extraData={rowProps}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      {...LIST_KEYBOARD_PROPS}
      drawDistance={drawDistance}
      onScrollBeginDrag={handleScrollStart}
      contentContainerStyle={{ paddingBottom }}
      onEndReachedThreshold={2}
      onEndReached={loadMoreRows}
    />
  );
}
