import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel } from '@/constants/messages';
import { recordMessage } from '@/rules/message/recordMessage';
import type { Sharing } from '@/services/sharing';
import type { Client } from '@/types/client';

import { useFeedback } from '../useFeedback';
import { usePerform } from '../usePerform';
import { useServices } from '../useServices';

interface OutgoingMessage {
  channel: Channel;
  client: Client;
  text: string;
  /** The booking to mark as reminded. */
  remindedOf?: string;
}

/** With no number to text, the share sheet lets her pick the chat. */
async function handOver(sharing: Sharing, { channel, client, text }: OutgoingMessage) {
  if (channel === 'sms' && client.phone) return sharing.composeSms(client.phone, text);
  if (channel !== 'copy') return (await sharing.shareText(text)) ? 'opened' : 'cancelled';
  await sharing.copyText(text);
  return 'copied';
}

/** Resolves true, and notes it on the client, once the text has left the app. */
export function useSendMessage() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showError, showSuccess } = useFeedback();
  const perform = usePerform();
  return useCallback(
    async (message: OutgoingMessage): Promise<boolean> => {
      const result = await handOver(sharing, message);
      if (result === 'unavailable') showError(t('messages.noSms'));
      if (result === 'unavailable' || result === 'cancelled') return false;
      await perform(recordMessage, { clientId: message.client.id, remindedOf: message.remindedOf });
      if (result === 'copied') showSuccess(t('messages.copied'));
      return true;
    },
    [perform, sharing, showError, showSuccess, t],
  );
}
