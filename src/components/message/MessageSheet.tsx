import { useDrafts } from '@/hooks/message/useDrafts';
import { useToday } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { fittingKind, type Occasion } from '@/rules/message/occasion';
import type { MessageKind } from '@/types/message';

import { Composer } from './Composer';

interface MessageSheetProps extends Occasion {
  /** The preselected template. Defaults to the result of `fittingKind`. */
  kind?: MessageKind;
  onClose: () => void;
}

export function MessageSheet({ kind, onClose, ...occasion }: MessageSheetProps) {
  const today = useToday();
  const initialKind = useSalon((salon) => kind ?? fittingKind(salon, occasion, today));
  const createDrafts = useDrafts();
  const drafts = createDrafts?.(occasion) ?? [];
  const findDraft = (id: MessageKind) => drafts.find(({ template }) => template.id === id);
  const initialDraft = findDraft(initialKind) ?? findDraft('general');
  if (!initialDraft) return null;

  return (
    <Composer
      client={occasion.client}
      drafts={[initialDraft, ...drafts.filter((draft) => draft !== initialDraft)]}
      onClose={onClose}
    />
  );
}
