import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Tone } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { IconWell } from './IconWell';
import { Switch } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Joins its children into one card, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-row border border-line bg-card">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, position) => (
          <Fragment key={row.key}>
            {position > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** The current setting, in grey. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps) {
  const { title, detail, icon, tone, leading, value, trailing, onPress } = props;
  // At a large font scale the title needs the full width, or it breaks mid-word.
  const isLargeText = useIsLargeText();
  const className = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2.5';
  const content = (
    <>
      {icon ? !isLargeText && <IconWell icon={icon} tone={tone} size={34} /> : leading}
      <View className="flex-1">
        <Text size="label">{title}</Text>
        {!!value && isLargeText && (
          <Text size="label" color="muted">
            {value}
          </Text>
        )}
        {!!detail && (
          <Text size="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {!!value && !isLargeText && (
        <Text size="label" color="muted" className="max-w-[45%] text-right" numberOfLines={2}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable className={className} onPress={onPress}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const toggle = <Switch label={row.title} value={value} onChange={onChange} />;
  return <ListRow {...row} trailing={toggle} />;
}
