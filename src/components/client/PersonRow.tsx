import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Client } from '@/types/client';

import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Avatar } from './Avatar';

interface PersonRowProps {
  client: Pick<Client, 'name' | 'photoUri'>;
  detail?: string;
  badges?: ReactNode;
  /** Beside the row and outside its touch area, so it can be a button of its own. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function PersonRow({ client, detail, badges, trailing, onPress }: PersonRowProps) {
  const Body = onPress ? Touchable : View;
  return (
    <View className="flex-row items-center gap-2 px-3">
      <Body className="flex-1 flex-row items-center gap-3 py-2.5" onPress={onPress}>
        <Avatar client={client} />
        <View className="flex-1 gap-0.5">
          <Text bold numberOfLines={2}>
            {client.name}
          </Text>
          {!!detail && (
            <Text size="caption" color="muted">
              {detail}
            </Text>
          )}
          {badges && <View className="flex-row flex-wrap gap-1">{badges}</View>}
        </View>
      </Body>
      {trailing}
    </View>
  );
}
