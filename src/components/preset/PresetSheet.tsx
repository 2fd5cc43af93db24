import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { DEFAULT_DURATION_MIN, EARLIEST_OPENING, LATEST_CLOSING } from '@/constants/limits';
import { SERVICE_CATEGORIES } from '@/constants/services';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { usePerform } from '@/hooks/usePerform';
import { useRow } from '@/hooks/useSalon';
import { type FieldSchemas, useZodForm } from '@/hooks/useZodForm';
import { removePreset, savePreset } from '@/rules/presets/edit';
import { serviceCategorySchema } from '@/types/preset';

import { Button } from '../common/Button';
import { RowGroup } from '../common/Rows';
import { Sheet } from '../common/Sheet';
import { ChoiceField } from '../form/ChoiceField';
import { SwitchField } from '../form/SwitchField';
import { MoneyField, TextField } from '../form/TextField';

const SHORTEST_MIN = 5;

const presetForm = (fields: FieldSchemas) =>
  z.object({
    name: fields.requiredText('name'),
    category: serviceCategorySchema,
    durationMin: fields.wholeNumber(SHORTEST_MIN, LATEST_CLOSING - EARLIEST_OPENING),
    price: fields.money(),
    active: z.boolean(),
  });

/** Edits the preset with this id, or adds one under it. */
export function PresetSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { editableMoney } = useFormats();
  const { confirm, showSuccess } = useFeedback();
  const perform = usePerform();
  const preset = useRow('presets', id);
  const { control, handleSubmit, formState } = useZodForm(presetForm, {
    name: preset?.name ?? '',
    category: preset?.category ?? 'gel',
    durationMin: String(preset?.durationMin ?? DEFAULT_DURATION_MIN),
    price: preset ? editableMoney(preset.price) : '',
    active: preset?.active ?? true,
  });

  const save = handleSubmit(async (details) => {
    await perform(savePreset, { id, ...details });
    showSuccess(t('common.saved'));
    onClose();
  });

  async function remove() {
    const isWanted = await confirm({
      title: t('settings.presets.deleteQuestion'),
      message: t('settings.presets.deleteDetail'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isWanted) return;
    onClose();
    const outcome = await perform(removePreset, { id });
    if (outcome.ok) showSuccess(t(`settings.presets.${outcome.value}`));
  }

  return (
    <Sheet
      title={t(preset ? 'settings.presets.edit' : 'settings.presets.add')}
      layout="tall"
      isDirty={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={save} />}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('settings.presets.name')} />
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <MoneyField control={control} name="price" label={t('settings.presets.price')} />
        </View>
        <View className="flex-1">
          <TextField
            control={control}
            name="durationMin"
            label={t('settings.presets.minutes')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
      </View>
      <ChoiceField
        control={control}
        name="category"
        label={t('settings.presets.category')}
        options={SERVICE_CATEGORIES.map((value) => ({
          value,
          label: t(`common.categories.${value}`),
        }))}
      />
      {preset && (
        <>
          <RowGroup>
            <SwitchField
              control={control}
              name="active"
              label={t('settings.presets.active')}
              hint={t('settings.presets.historyStays')}
            />
          </RowGroup>
          <Button
            compact
            variant="quiet"
            tone="danger"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={remove}
          />
        </>
      )}
    </Sheet>
  );
}
