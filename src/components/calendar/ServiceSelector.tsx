import { memo } from 'react';

import { useSalon } from '@/hooks/useSalon';
import { activePresets } from '@/rules/presets/menu';
import { toggled } from '@/utils/toggled';

import { Chip, ChipRow } from '../common/Chip';

interface ServiceSelectorProps {
  value: readonly string[];
  onChange: (presetIds: string[]) => void;
}

/** The services to find room for. Their total sets the length of the calendar's free slots. */
export const ServiceSelector = memo(function ServiceSelector(props: ServiceSelectorProps) {
  const { value, onChange } = props;
  const presets = useSalon((salon) => activePresets(salon.presets));
  return (
    <ChipRow>
      {presets.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          selected={value.includes(id)}
          onPress={() => onChange(toggled(value, id))}
        />
      ))}
    </ChipRow>
  );
});
