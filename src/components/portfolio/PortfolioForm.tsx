import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { type FieldSchemas, useZodForm } from '@/hooks/useZodForm';
import { savePortfolioItem } from '@/rules/portfolio/items';
import { PHOTO_SIDES, type PhotoSide, type PortfolioDraft } from '@/types/portfolio';

import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { DateTimeField } from '../form/DateTimeField';
import { TextField } from '../form/TextField';
import { goBack } from '../layout/goBack';
import { Screen } from '../layout/Screen';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { ClientChoice } from './ClientChoice';
import { PhotoSlot } from './PhotoSlot';

// The form holds '' for nothing: react-hook-form reads undefined as "back to the default".
const createFormSchema = (fields: FieldSchemas, noPhotoError: string) =>
  z
    .object({
      before: z.string(),
      after: z.string(),
      clientId: z.string(),
      date: z.string(),
      caption: fields.text('line'),
    })
    .refine(({ before, after }) => before || after, { path: ['after'], error: noPhotoError });

interface PortfolioFormProps {
  draft: PortfolioDraft;
  /** Opens the photo source sheet for this side on mount. */
  initialSide?: PhotoSide;
}

export function PortfolioForm({ draft, initialSide }: PortfolioFormProps) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const perform = usePerform();
  const [pickingFor, setPickingFor] = useState(initialSide);
  const { control, handleSubmit, getValues, setValue, formState } = useZodForm(
    (fields) => createFormSchema(fields, t('portfolio.form.noPhoto')),
    {
      before: draft.beforeUri ?? '',
      after: draft.afterUri ?? '',
      clientId: draft.clientId ?? '',
      date: draft.date,
      caption: draft.caption,
    },
  );
  const [before, after, clientId] = useWatch({ control, name: ['before', 'after', 'clientId'] });
  const hasPhoto = !!(before || after);
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const setField = (name: PhotoSide | 'clientId', value: string) =>
    setValue(name, value, { shouldDirty: true });

  const toDraft = (values = getValues()): PortfolioDraft => ({
    ...draft,
    beforeUri: values.before || undefined,
    afterUri: values.after || undefined,
    clientId: values.clientId || undefined,
    date: values.date,
    caption: values.caption,
  });

  const save = handleSubmit(async (values) => {
    const outcome = await perform(savePortfolioItem, toDraft(values));
    if (!outcome.ok) return showError(t('common.errors.missing'));
    const view = {
      label: t('photos.view'),
      onPress: () => router.push(`/portfolio/${outcome.value.id}`),
    };
    showSuccess(t('portfolio.form.saved'), draft.id ? undefined : view);
    allowLeaving();
    goBack();
  });

  function swapPhotos() {
    setField('before', after);
    setField('after', before);
  }

  return (
    <Screen
      title={t(draft.id ? 'portfolio.form.edit' : 'portfolio.add')}
      icon="camera-outline"
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <View>
        <View className="flex-row gap-3">
          {PHOTO_SIDES.map((side) => (
            <PhotoSlot
              key={side}
              side={side}
              name={{ before, after }[side]}
              onPick={() => setPickingFor(side)}
              onRemove={() => setField(side, '')}
            />
          ))}
        </View>
        {!hasPhoto && formState.errors.after && (
          <Text role="alert" size="caption" color="danger" className="pt-1.5">
            {formState.errors.after.message}
          </Text>
        )}
        {hasPhoto && (
          <Button
            compact
            variant="quiet"
            icon="swap-horizontal"
            className="-mb-3 self-center"
            label={t('portfolio.form.swap')}
            onPress={swapPhotos}
          />
        )}
      </View>
      <ClientChoice clientId={clientId} onChange={(id) => setField('clientId', id)} />
      <DateTimeField control={control} name="date" mode="date" label={t('common.date')} />
      <TextField
        control={control}
        name="caption"
        label={t('portfolio.form.caption')}
        placeholder={t('portfolio.form.captionExample')}
        enterKeyHint="done"
      />
      {pickingFor && (
        <PhotoSourceSheet
          title={t(`portfolio.form.${pickingFor}Photo`)}
          purpose={{ kind: 'work', draft: toDraft(), side: pickingFor }}
          onPicked={(name) => setField(pickingFor, name)}
          onClose={() => setPickingFor(undefined)}
        />
      )}
    </Screen>
  );
}
