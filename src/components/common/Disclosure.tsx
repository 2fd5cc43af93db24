import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Reveal } from './Reveal';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DisclosureProps {
  title: string;
  startsOpen?: boolean;
  /** Holds it open, as when a field inside has an error. */
  mustShow?: boolean;
  children: ReactNode;
}

/** Folds away what she seldom needs. */
export function Disclosure({ title, startsOpen = false, mustShow, children }: DisclosureProps) {
  const [wasOpened, setWasOpened] = useState(startsOpen);
  if (mustShow && !wasOpened) setWasOpened(true);
  return (
    <View>
      <Touchable
        aria-expanded={wasOpened}
        className="min-h-11 flex-row items-center gap-2"
        onPress={() => setWasOpened(!wasOpened)}
      >
        <Text bold size="label" color="gold" className="flex-1">
          {title}
        </Text>
        <Icon name={wasOpened ? 'chevron-up' : 'chevron-down'} color="gold" />
      </Touchable>
      {wasOpened && (
        <Reveal>
          <View className="gap-3 pt-1">{children}</View>
        </Reveal>
      )}
    </View>
  );
}
