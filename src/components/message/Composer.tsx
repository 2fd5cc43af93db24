import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { type Channel, CHANNELS } from '@/constants/messages';
import type { Draft } from '@/hooks/message/useDrafts';
import { useSendMessage } from '@/hooks/message/useSendMessage';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import type { Client } from '@/types/client';

import { Button } from '../common/Button';
import { Chip, ChipRow } from '../common/Chip';
import { TextField } from '../form/TextField';
import { CHANNEL_ICONS, KIND_ICONS } from './icons';
import { templateTitle } from './templateTitle';

interface ComposerProps {
  client: Client;
  /** The first is the one to start from. */
  drafts: [Draft, ...Draft[]];
  onDirtyChange: (isDirty: boolean) => void;
  onSent: () => void;
}

export function Composer({ client, drafts, onDirtyChange, onSent }: ComposerProps) {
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
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  async function choose(chosen: Draft) {
    if (isDirty && !(await confirmDiscard())) return;
    setDraft(chosen);
    reset({ text: chosen.text });
  }

  // A template of her own stands in for the one that she started from.
  const purpose = draft.template.kind === 'general' ? drafts[0] : draft;
  const remindedOf = purpose.template.kind === 'reminder' ? purpose.bookingId : undefined;
  const mainChannel = client.phone ? 'sms' : 'share';
  const sendBy = (channel: Channel) => ({
    label: t(`messages.send.${channel}`),
    icon: CHANNEL_ICONS[channel],
    onPress: handleSubmit(async ({ text }) => {
      if (await sendMessage({ channel, client, text, remindedOf })) onSent();
    }),
  });

  return (
    <>
      <View role="radiogroup" aria-label={t('messages.templates.title')}>
        <ChipRow>
          {drafts.map((each) => (
            <Chip
              key={each.template.id}
              label={templateTitle(t, each.template)}
              icon={KIND_ICONS[each.template.kind]}
              selected={each.template.id === draft.template.id}
              onPress={() => choose(each)}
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
      <View className="gap-2">
        <View className="flex-row gap-2">
          {CHANNELS.slice(CHANNELS.indexOf(mainChannel) + 1).map((channel) => (
            <Button key={channel} variant="tinted" className="flex-1" {...sendBy(channel)} />
          ))}
        </View>
        <Button {...sendBy(mainChannel)} />
      </View>
    </>
  );
}
