import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Placeholder } from '@/constants/messages';
import { unknownPlaceholderIn } from '@/rules/message/templates';
import type { MessageTemplate } from '@/types/message';

import { useZodForm } from '../useZodForm';

interface TextSelection {
  start: number;
  end: number;
}

/** `template` is undefined for a new template. A stock template has no `title`. */
export function useTemplateForm(template: MessageTemplate | undefined) {
  const { t } = useTranslation();
  const bodySelection = useRef<TextSelection>(undefined);
  const form = useZodForm(
    (fields) =>
      z.object({
        title: fields.requiredText('tag').optional(),
        body: fields.requiredText('note').superRefine((body, context) => {
          const placeholder = unknownPlaceholderIn(body);
          if (placeholder) context.addIssue(t('messages.templates.unknown', { placeholder }));
        }),
      }),
    template ? { title: template.title, body: template.body } : { title: '', body: '' },
  );
  const { isSubmitted } = form.formState;

  function setBodySelection(selection: TextSelection) {
    bodySelection.current = selection;
  }

  /** Replaces the selected text, or appends if the field has never had a selection. */
  function insertPlaceholder(placeholder: Placeholder) {
    const body = form.getValues('body');
    const { start, end } = bodySelection.current ?? { start: body.length, end: body.length };
    const prefix = `${body.slice(0, start)}{${placeholder}}`;
    setBodySelection({ start: prefix.length, end: prefix.length });
    form.setValue('body', prefix + body.slice(end), {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  return { form, setBodySelection, insertPlaceholder };
}
