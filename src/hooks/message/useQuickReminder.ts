import { useCallback, useEffect, useState } from 'react';

import { type Channel, CHANNELS } from '@/constants/messages';
import type { ExpectedClient } from '@/rules/followUp/followUps';

import { useFeedback } from '../useFeedback';
import { useServices } from '../useServices';
import { useDrafts } from './useDrafts';
import { useSendMessage } from './useSendMessage';

const CHANNEL_NOTE = 'reminderChannel';

/** A booking's reminder in one tap. Many clients are on a chat app, so her choice is remembered. */
export function useQuickReminder() {
  const { deviceNotes } = useServices();
  const { showFault } = useFeedback();
  const draftsFor = useDrafts();
  const sendMessage = useSendMessage();
  const [channel, setChannel] = useState<Channel>('sms');

  useEffect(() => {
    deviceNotes.getMany([CHANNEL_NOTE]).then((notes) => {
      setChannel(CHANNELS.find((each) => each === notes[CHANNEL_NOTE]) ?? 'sms');
    }, showFault);
  }, [deviceNotes, showFault]);

  function chooseChannel(chosen: Channel) {
    setChannel(chosen);
    return deviceNotes.setMany({ [CHANNEL_NOTE]: chosen });
  }

  const remind = useCallback(
    async ({ client, booking }: ExpectedClient) => {
      const draft = draftsFor?.({ client, booking }).find(
        ({ template }) => template.kind === 'reminder',
      );
      if (draft) await sendMessage({ channel, client, text: draft.text, remindedOf: booking.id });
    },
    [channel, draftsFor, sendMessage],
  );

  return { channel, chooseChannel, remind };
}
