import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { useRow } from '@/hooks/useSalon';
import type { MessageWording } from '@/i18n/messageText';
import { deleteTemplate, saveTemplate } from '@/rules/message/templates';
import type { MessageTemplate } from '@/types/message';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TemplateForm, type TemplateValues } from './TemplateForm';
import { templateTitle } from './templateTitle';

interface TemplateSheetProps {
  /** Absent for a new one. */
  template?: MessageTemplate;
  wording: MessageWording;
  onClose: () => void;
}

export function TemplateSheet({ template, wording, onClose }: TemplateSheetProps) {
  const { t } = useTranslation();
  const { showError, showSuccess } = useFeedback();
  const perform = usePerform();
  const stored = useRow('templates', template?.id);
  const [isDirty, setIsDirty] = useState(false);
  const isStock = !!template && !template.title;

  async function save(values: TemplateValues) {
    // Wording that she has left as it was must go on following the message language.
    const outcome = await (isStock && values.body === wording.stock[template.kind]
      ? perform(deleteTemplate, template)
      : perform(saveTemplate, { ...values, id: template?.id }));
    if (!outcome.ok) return showError(t('common.errors.unexpected'));
    showSuccess(t('common.saved'));
    onClose();
  }

  async function remove(removed: MessageTemplate) {
    await perform(deleteTemplate, removed);
    showSuccess(t(isStock ? 'messages.templates.wasReset' : 'messages.templates.deleted'), {
      label: t('common.undo'),
      onPress: () => perform(saveTemplate, removed),
    });
    onClose();
  }

  return (
    <Sheet
      title={template ? templateTitle(t, template) : t('messages.templates.add')}
      isDirty={isDirty}
      onClose={onClose}
    >
      <TemplateForm
        initial={{
          title: isStock ? undefined : (template?.title ?? ''),
          body: template?.body ?? '',
        }}
        wording={wording}
        onDirtyChange={setIsDirty}
        onSave={save}
      />
      {stored && (
        <Button
          compact
          variant="quiet"
          tone={isStock ? 'neutral' : 'danger'}
          icon={isStock ? 'restore' : 'trash-can-outline'}
          label={t(isStock ? 'messages.templates.reset' : 'common.delete')}
          className="-my-2"
          onPress={() => remove(stored)}
        />
      )}
    </Sheet>
  );
}
