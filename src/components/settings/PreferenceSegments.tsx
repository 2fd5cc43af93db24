import { View } from 'react-native';

import { usePerform } from '@/hooks/usePerform';
import { useSetting } from '@/hooks/useSalon';
import { changePreferences } from '@/rules/settings/preferences';
import type { Settings } from '@/types/settings';

import { type Option, Segments } from '../common/Segments';
import { Text } from '../common/Text';

interface PreferenceSegmentsProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  options: Option<Settings[Name]>[];
}

export function PreferenceSegments<Name extends 'theme' | 'slotStepMin'>(
  props: PreferenceSegmentsProps<Name>,
) {
  const { name, label, options } = props;
  const perform = usePerform();
  return (
    <View className="gap-2 px-3.5 py-3">
      <Text size="label">{label}</Text>
      <Segments
        label={label}
        options={options}
        value={useSetting(name)}
        onChange={(value) => perform(changePreferences, { [name]: value })}
      />
    </View>
  );
}
