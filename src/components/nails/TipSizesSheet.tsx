import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FINGERS, HANDS, NAILS, TIP_SIZE_LENGTH } from '@/constants/nails';
import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { saveTipSizes } from '@/rules/nails/chart';
import type { Client } from '@/types/client';
import type { NailName } from '@/types/nailChart';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Input } from '../form/Input';
import { Labelled } from '../form/Labelled';

export function TipSizesSheet({ client, onClose }: { client: Client; onClose: () => void }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const perform = usePerform();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { sizes: client.tipSizes ?? NAILS.map(() => '') },
  });

  const save = handleSubmit(async ({ sizes }) => {
    const outcome = await perform(saveTipSizes, { clientId: client.id, sizes });
    if (!outcome.ok) return showError(t('common.errors.missing'));
    showSuccess(t('common.saved'));
    onClose();
  });

  function focusNextNail(current: NailName) {
    const nextIndex = NAILS.indexOf(current) + 1;
    if (nextIndex < NAILS.length) setFocus(`sizes.${nextIndex}`);
    else Keyboard.dismiss();
  }

  return (
    <Sheet
      title={t('nails.tips.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {HANDS.map((hand) => (
        <Labelled key={hand} label={t(`nails.hands.${hand}`)}>
          <View className="flex-row gap-1">
            {FINGERS.map((finger) => (
              <View key={finger} className="flex-1 gap-1">
                <Controller
                  control={control}
                  name={`sizes.${NAILS.indexOf(`${hand}.${finger}`)}`}
                  render={({ field }) => (
                    <Input
                      aria-label={t(`nails.names.${hand}.${finger}`)}
                      ref={field.ref}
                      inputMode="decimal"
                      enterKeyHint="next"
                      submitBehavior="submit"
                      onSubmitEditing={() => focusNextNail(`${hand}.${finger}`)}
                      textAlign="center"
                      maxLength={TIP_SIZE_LENGTH}
                      selectTextOnFocus
                      value={field.value}
                      onChangeText={field.onChange}
                    />
                  )}
                />
                <Text
                  aria-hidden
                  size="caption"
                  color="muted"
                  className="text-center"
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`nails.fingers.${finger}`)}
                </Text>
              </View>
            ))}
          </View>
        </Labelled>
      ))}
    </Sheet>
  );
}
