import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { serviceKeyOf } from '@/rules/booking/services';
import { activePresets, lineOf } from '@/rules/presets/menu';
import type { ServiceLine } from '@/types/preset';

import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { OptionTile } from '../common/Tile';

interface ServiceTilesProps {
  value: readonly ServiceLine[];
  /** What the booking already holds. These are offered at their booked price, even if retired. */
  booked?: readonly ServiceLine[];
  onChange: (lines: ServiceLine[]) => void;
}

export const ServiceTiles = memo(function ServiceTiles(props: ServiceTilesProps) {
  const { value, booked = [], onChange } = props;
  const { t } = useTranslation();
  const { money, duration } = useFormats();
  const menu = useSalon((salon) => activePresets(salon.presets)).map(lineOf);
  const offered = new Map([...menu, ...booked, ...value].map((line) => [serviceKeyOf(line), line]));
  if (offered.size === 0) {
    const label = t('booking.form.noMenu');
    return (
      <Button
        compact
        variant="tinted"
        icon="plus"
        label={label}
        onPress={() => router.push('/presets')}
      />
    );
  }
  return (
    <View className="gap-2">
      {[...offered].map(([key, line]) => {
        const others = value.filter((chosen) => serviceKeyOf(chosen) !== key);
        const selected = others.length < value.length;
        return (
          <OptionTile
            key={key}
            role="checkbox"
            title={line.name}
            detail={line.durationMin > 0 ? duration(line.durationMin) : undefined}
            selected={selected}
            trailing={
              <Text bold color="gold">
                {money(line.price)}
              </Text>
            }
            onPress={() => onChange(selected ? others : [...value, line])}
          />
        );
      })}
    </View>
  );
});
