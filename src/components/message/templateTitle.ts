import type { TFunction } from 'i18next';

import type { MessageTemplate } from '@/types/message';

export const templateTitle = (t: TFunction, { title, kind }: MessageTemplate): string =>
  title ?? t(`messages.kinds.${kind}`);
