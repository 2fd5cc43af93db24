import { View } from 'react-native';

import type { DateTimeEntryProps } from '@/services/dateTimeEntry';
import { isRealDay } from '@/utils/days';

const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
} as const;

/** The browser's own picker, behind an unseen input that covers the children. */
export function DateTimeEntry(props: DateTimeEntryProps) {
  const { mode, value, onChange, label, appearance, children } = props;
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        style={{ ...COVER, colorScheme: appearance.scheme }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          if (mode === 'date' ? isRealDay(target.value) : target.value) onChange(target.value);
        }}
      />
    </View>
  );
}
