import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { usePerform } from '@/hooks/usePerform';
import { useSalon } from '@/hooks/useSalon';
import { useServices } from '@/hooks/useServices';
import { movePreset } from '@/rules/presets/edit';
import { orderedPresets } from '@/rules/presets/menu';
import type { ServicePreset } from '@/types/preset';

import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { ListRow, RowGroup } from '../common/Rows';
import { Text } from '../common/Text';
import { Screen } from '../layout/Screen';
import { PresetSheet } from './PresetSheet';

function MoveButtons({ preset, among }: { preset: ServicePreset; among: ServicePreset[] }) {
  const { t } = useTranslation();
  const perform = usePerform();
  return (
    <View className="flex-row gap-2">
      {(['up', 'down'] as const).map((direction) => (
        <IconButton
          key={direction}
          icon={`arrow-${direction}`}
          tone="gold"
          label={t(`settings.presets.${direction}`, { name: preset.name })}
          disabled={preset === among.at(direction === 'up' ? 0 : -1)}
          onPress={() => perform(movePreset, { id: preset.id, by: direction === 'up' ? -1 : 1 })}
        />
      ))}
    </View>
  );
}

export function PresetsScreen() {
  const { t } = useTranslation();
  const { money, duration } = useFormats();
  const { newId } = useServices();
  const presets = useSalon((salon) => orderedPresets(salon.presets));
  const [editedId, setEditedId] = useState<string>();
  const [isReordering, setIsReordering] = useState(false);

  function trailingFor(preset: ServicePreset) {
    if (isReordering) return <MoveButtons preset={preset} among={presets} />;
    if (!preset.active)
      return <Badge icon="eye-off-outline" label={t('settings.presets.inactive')} />;
    return (
      <Text bold color="gold">
        {money(preset.price)}
      </Text>
    );
  }

  return (
    <Screen
      title={t('settings.links.presets')}
      icon="bottle-tonic-outline"
      actions={
        presets.length > 1 &&
        !isReordering && (
          <IconButton
            icon="swap-vertical"
            tone="gold"
            label={t('settings.presets.reorder')}
            onPress={() => setIsReordering(true)}
          />
        )
      }
      footer={
        isReordering ? (
          <Button icon="check" label={t('common.done')} onPress={() => setIsReordering(false)} />
        ) : (
          <Button
            icon="plus"
            label={t('settings.presets.add')}
            onPress={() => setEditedId(newId())}
          />
        )
      }
    >
      {presets.length === 0 ? (
        <EmptyState icon="bottle-tonic-outline" title={t('settings.presets.empty')} />
      ) : (
        <RowGroup>
          {presets.map((preset) => (
            <ListRow
              key={preset.id}
              title={preset.name}
              detail={`${t(`common.categories.${preset.category}`)} · ${duration(preset.durationMin)}`}
              trailing={trailingFor(preset)}
              onPress={isReordering ? undefined : () => setEditedId(preset.id)}
            />
          ))}
        </RowGroup>
      )}
      {editedId && <PresetSheet id={editedId} onClose={() => setEditedId(undefined)} />}
    </Screen>
  );
}
