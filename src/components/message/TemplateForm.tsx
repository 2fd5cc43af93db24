import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { type Placeholder, PLACEHOLDERS } from '@/constants/messages';
import { useZodForm } from '@/hooks/useZodForm';
import type { MessageWording } from '@/i18n/messageText';
import { unknownPlaceholderIn } from '@/rules/message/templates';

import { Button } from '../common/Button';
import { Chip, ChipWrap } from '../common/Chip';
import { TextField } from '../form/TextField';
import { TemplatePreview } from './TemplatePreview';

export interface TemplateValues {
  /** Absent for a stock template, which she cannot rename. */
  title?: string;
  body: string;
}

interface TemplateFormProps {
  initial: TemplateValues;
  wording: MessageWording;
  onDirtyChange: (isDirty: boolean) => void;
  onSave: (values: TemplateValues) => Promise<void>;
}

export function TemplateForm({ initial, wording, onDirtyChange, onSave }: TemplateFormProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setValue } = useZodForm(
    (fields) =>
      z.object({
        title: fields.requiredText('tag').optional(),
        body: fields.requiredText('note').superRefine((typed, check) => {
          const placeholder = unknownPlaceholderIn(typed);
          if (placeholder) check.addIssue(t('messages.templates.unknown', { placeholder }));
        }),
      }),
    initial,
  );
  const { isDirty, isSubmitted } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const body = useWatch({ control, name: 'body' });
  const selection = useRef<{ start: number; end: number }>(undefined);

  function insert(placeholder: Placeholder) {
    const { start, end } = selection.current ?? { start: body.length, end: body.length };
    const upToCaret = `${body.slice(0, start)}{${placeholder}}`;
    selection.current = { start: upToCaret.length, end: upToCaret.length };
    setValue('body', upToCaret + body.slice(end), {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  return (
    <>
      {initial.title !== undefined && (
        <TextField control={control} name="title" label={t('messages.templates.name')} />
      )}
      <View className="gap-1">
        <TextField
          multiline
          numberOfLines={5}
          control={control}
          name="body"
          label={t('messages.text')}
          hint={t('messages.templates.insertHint')}
          onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        />
        <ChipWrap>
          {PLACEHOLDERS.map((placeholder) => {
            const what = t(`messages.placeholders.${placeholder}`);
            return (
              <Chip
                key={placeholder}
                role="button"
                icon="plus"
                label={what}
                aria-label={t('messages.templates.insert', { what })}
                onPress={() => insert(placeholder)}
              />
            );
          })}
        </ChipWrap>
      </View>
      {body.trim() !== '' && <TemplatePreview body={body} wording={wording} />}
      <Button label={t('common.save')} onPress={handleSubmit(onSave)} />
    </>
  );
}
