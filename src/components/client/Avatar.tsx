import { View } from 'react-native';

import type { Client } from '@/types/client';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Photo } from '../photo/Photo';

interface AvatarProps {
  /** Absent for a walk-in or a deleted client. */
  client?: Pick<Client, 'name' | 'photoUri'>;
  size?: number;
}

// A Thai name may open with a vowel that is written before the consonant it follows.
const initialOf = (name: string) => [...name.replace(/^[เ-ไ]/, '')][0]?.toUpperCase();

export function Avatar({ client, size = 44 }: AvatarProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-row border-1.5 border-gold-fill bg-navy"
      style={{ width: size, height: size }}
    >
      {client ? (
        <Text bold size="heading" color="white" allowFontScaling={false}>
          {initialOf(client.name)}
        </Text>
      ) : (
        <Icon name="account" color="white" size={size / 2} />
      )}
      {client?.photoUri && <Photo name={client.photoUri} />}
    </View>
  );
}
