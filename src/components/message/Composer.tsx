import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import type { Channel } from '@/constants/messages';
import type { Draft } from '@/hooks/message/useDrafts';
import { useSendMessage } from '@/hooks/message/useSendMessage';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import type { Client } from '@/types/client';

import { Button } from '../common/Button';
import { Chip, ChipRow } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { TextField } from '../form/TextField';
import { CHANNEL_ICONS, KIND_ICONS } from './icons';
import { templateTitle } from './templateTitle';

interface ComposerProps {
  client: Client;
  /** The first draft is preselected. */
  drafts: [Draft, ...Draft[]];
  onClose: () => void;
}

export function Composer({ client, drafts, onClose }: ComposerProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const sendMessage = useSendMessage();
  const [draft, setDraft] = useState(drafts[0]);
  const { control, formState, handleSubmit, reset } = useZodForm(
    (fields) =>
      z.object({
        text: fields.requiredText('note').superRefine((text, check) => {
          const placeholder = draft.blanks.find((blank) => text.includes(blank));
          if (placeholder) check.addIssue(t('messages.blank', { placeholder }));
        }),
      }),
    { text: draft.text },
  );
  const { isDirty } = formState;

  async function selectDraft(nextDraft: Draft) {
    if (isDirty && !(await confirmDiscard())) return;
    setDraft(nextDraft);
    reset({ text: nextDraft.text });
  }

  // A custom template sent in place of a preselected reminder still marks the booking as reminded.
  const effectiveDraft = draft.template.kind === 'general' ? drafts[0] : draft;
  const remindedOf =
    effectiveDraft.template.kind === 'reminder' ? effectiveDraft.bookingId : undefined;
  const getSendButtonProps = (channel: Channel) => ({
    label: t(`messages.send.${channel}`),
    icon: CHANNEL_ICONS[channel],
    onPress: handleSubmit(async ({ text }) => {
      if (await sendMessage({ channel, client, text, remindedOf })) onClose();
    }),
  });
  const secondaryChannels: Channel[] = client.phone ? ['share', 'copy'] : ['copy'];
  const footer = (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {secondaryChannels.map((channel) => (
          <Button
            key={channel}
            compact
            variant="tinted"
            className="flex-1"
            {...getSendButtonProps(channel)}
          />
        ))}
      </View>
      <Button {...getSendButtonProps(client.phone ? 'sms' : 'share')} />
    </View>
  );

  return (
    <Sheet
      title={t('messages.to', { name: client.name })}
      isDirty={isDirty}
      footer={footer}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('messages.templates.title')}>
        <ChipRow>
          {drafts.map((option) => (
            <Chip
              key={option.template.id}
              label={templateTitle(t, option.template)}
              icon={KIND_ICONS[option.template.kind]}
              selected={option.template.id === draft.template.id}
              onPress={() => selectDraft(option)}
            />
          ))}
        </ChipRow>
      </View>
      <TextField
        multiline
        numberOfLines={6}
        control={control}
        name="text"
        label={t('messages.text')}
        hint={client.phone ? t('messages.toPhone', { phone: client.phone }) : t('messages.noPhone')}
      />
    </Sheet>
  );
}
