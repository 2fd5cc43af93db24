import { useMemo } from 'react';

import { writeMessage } from '@/i18n/messageText';
import { stampCardOf } from '@/rules/loyalty/stamps';
import { type Occasion, subjectOf } from '@/rules/message/occasion';
import { templatesOf } from '@/rules/message/templates';
import type { MessageTemplate } from '@/types/message';
import { dayOf } from '@/utils/days';

import { useAppStore } from '../useStore';
import { useMessageWording } from './useMessageWording';

export interface Draft extends ReturnType<typeof writeMessage> {
  template: MessageTemplate;
  bookingId?: string;
}

/** Gives a function that fills in every template that suits an occasion, once the words have loaded. */
export function useDrafts() {
  const store = useAppStore();
  const wording = useMessageWording();
  return useMemo(() => {
    if (!wording) return undefined;
    return (occasion: Occasion): Draft[] => {
      const { salon, now } = store.getState();
      const { id, name, balance } = occasion.client;
      const { stamps } = stampCardOf(salon, id);
      return templatesOf(salon, wording.stock).flatMap((template) => {
        const subject = subjectOf(salon, occasion, template.kind, dayOf(now));
        if (!subject) return [];
        const facts = { ...subject, name, balance, stamps };
        return {
          template,
          bookingId: subject.id,
          ...writeMessage(salon, template.body, facts, wording),
        };
      });
    };
  }, [store, wording]);
}
