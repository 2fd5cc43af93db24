import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Client } from '@/types/client';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Photo } from '../photo/Photo';

interface AvatarProps {
  /** Absent for a walk-in or a deleted client. */
  client?: Pick<Client, 'name' | 'photoUri'>;
  size?: number;
  /** The large round one of her own page. */
  isPortrait?: boolean;
}

// A Thai name may open with a vowel that is written before the consonant it follows.
const initialOf = (name: string) => [...name.replace(/^[เ-ไ]/, '')][0]?.toUpperCase();

export function Avatar({ client, isPortrait, size = isPortrait ? 76 : 44 }: AvatarProps) {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden border-gold-fill bg-navy',
        isPortrait ? 'rounded-full border-2' : 'rounded-row border-1.5',
      )}
      style={{ width: size, height: size }}
    >
      {client?.name ? (
        <Text bold size={isPortrait ? 'money' : 'heading'} color="white" allowFontScaling={false}>
          {initialOf(client.name)}
        </Text>
      ) : (
        <Icon name="account" color="white" size={size / 2} />
      )}
      {client?.photoUri && <Photo name={client.photoUri} />}
    </View>
  );
}
