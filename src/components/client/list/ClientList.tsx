import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Client } from '@/types/client';

import { ClientRow } from './ClientRow';

const ROW_HEIGHT = 80;
/** The list measures out all that it is given at each keystroke, so it gets more as she scrolls. */
const BATCH = 60;

interface ClientListProps {
  clients: readonly Client[];
  /** The list returns to its top when this changes, and otherwise keeps her place. */
  question: string;
  showsSpend?: boolean;
  paddingBottom?: number;
  onPress: (client: Client) => unknown;
}

export function ClientList(props: ClientListProps) {
  const { clients, question, showsSpend, paddingBottom, onPress } = props;
  const rowProps = useMemo(() => ({ showsSpend, onPress }), [showsSpend, onPress]);
  const list = useRef<LegendListRef>(null);
  const [reach, setReach] = useState({ question, count: BATCH });
  const count = reach.question === question ? reach.count : BATCH;
  const shown = useMemo(() => clients.slice(0, count), [clients, count]);

  useEffect(() => {
    void list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);

  return (
    <LegendList
      ref={list}
      data={shown}
      recycleItems
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ClientRow client={item} {...rowProps} />}
      extraData={rowProps}
      estimatedItemSize={ROW_HEIGHT}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{ paddingBottom }}
      onEndReachedThreshold={2}
      onEndReached={() => count < clients.length && setReach({ question, count: count * 2 })}
    />
  );
}
