import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrafts } from '@/hooks/message/useDrafts';
import { useToday } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { fittingKind, type Occasion } from '@/rules/message/occasion';
import type { MessageKind } from '@/types/message';

import { Sheet } from '../common/Sheet';
import { Composer } from './Composer';

interface MessageSheetProps extends Occasion {
  /** The template to start from. Without one, the one that fits her today. */
  kind?: MessageKind;
  onClose: () => void;
}

export function MessageSheet({ kind, onClose, ...occasion }: MessageSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isDirty, setIsDirty] = useState(false);
  const wanted = useSalon((salon) => kind ?? fittingKind(salon, occasion, today));
  const drafts = useDrafts()?.(occasion) ?? [];
  const draftOf = (id: MessageKind) => drafts.find(({ template }) => template.id === id);
  const first = draftOf(wanted) ?? draftOf('general');
  if (!first) return null;

  const { client } = occasion;
  return (
    <Sheet title={t('messages.to', { name: client.name })} isDirty={isDirty} onClose={onClose}>
      <Composer
        client={client}
        drafts={[first, ...drafts.filter((draft) => draft !== first)]}
        onDirtyChange={setIsDirty}
        onSent={onClose}
      />
    </Sheet>
  );
}
