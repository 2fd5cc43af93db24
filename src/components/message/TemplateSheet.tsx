import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTemplateForm } from '@/hooks/message/useTemplateForm';
import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { useRow } from '@/hooks/useSalon';
import type { MessageWording } from '@/i18n/messageText';
import { deleteTemplate, saveTemplate } from '@/rules/message/templates';
import type { MessageTemplate } from '@/types/message';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../form/TextField';
import { PlaceholderChips } from './PlaceholderChips';
import { TemplatePreview } from './TemplatePreview';
import { templateTitle } from './templateTitle';

interface TemplateSheetProps {
  /** Undefined for a new template. */
  template?: MessageTemplate;
  wording: MessageWording;
  onClose: () => void;
}

export function TemplateSheet({ template, wording, onClose }: TemplateSheetProps) {
  const { t } = useTranslation();
  const { showError, showSuccess } = useFeedback();
  const perform = usePerform();
  const storedTemplate = useRow('templates', template?.id);
  const { form, setBodySelection, insertPlaceholder } = useTemplateForm(template);
  const { control, formState, handleSubmit } = form;
  const isStock = !!template && !template.title;

  const save = handleSubmit(async (values) => {
    // An unmodified stock body is not stored, so that it keeps following the message language.
    const outcome = await (isStock && values.body === wording.stock[template.kind]
      ? perform(deleteTemplate, template)
      : perform(saveTemplate, { ...values, id: template?.id }));
    if (!outcome.ok) return showError(t('common.errors.unexpected'));
    showSuccess(t('common.saved'));
    onClose();
  });

  async function removeTemplate(target: MessageTemplate) {
    await perform(deleteTemplate, target);
    showSuccess(t(isStock ? 'messages.templates.wasReset' : 'messages.templates.deleted'), {
      label: t('common.undo'),
      onPress: () => perform(saveTemplate, target),
    });
    onClose();
  }

  return (
    <Sheet
      layout="tall"
      title={template ? templateTitle(t, template) : t('messages.templates.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {!isStock && (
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
          onSelectionChange={({ nativeEvent }) => setBodySelection(nativeEvent.selection)}
        />
        <PlaceholderChips onInsert={insertPlaceholder} />
      </View>
      <Watch
        control={control}
        name="body"
        render={(body) => body.trim() !== '' && <TemplatePreview body={body} wording={wording} />}
      />
      {storedTemplate && (
        <Button
          compact
          variant="quiet"
          tone={isStock ? 'neutral' : 'danger'}
          icon={isStock ? 'restore' : 'trash-can-outline'}
          label={t(isStock ? 'messages.templates.reset' : 'common.delete')}
          onPress={() => removeTemplate(storedTemplate)}
        />
      )}
    </Sheet>
  );
}
