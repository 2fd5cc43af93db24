import type { Channel } from '@/constants/messages';
import type { MessageKind } from '@/types/message';

import type { IconName } from '../common/Icon';

export const KIND_ICONS: Record<MessageKind, IconName> = {
  revisit: 'history',
  birthday: 'cake-variant-outline',
  general: 'message-text-outline',
  confirmation: 'calendar-check-outline',
  reminder: 'bell-outline',
  thanks: 'heart-outline',
  opening: 'calendar-star',
};

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  sms: 'message-text-outline',
  share: 'share-variant-outline',
  copy: 'content-copy',
};
