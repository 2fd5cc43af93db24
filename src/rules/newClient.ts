import { DEFAULT_REVISIT_DAYS } from '@/constants/limits';
import type { Client } from '@/types/client';

import type { RuleContext } from './salon/rule';

/** A client's record with the defaults filled in, however she was added. */
export const newClient = (
  details: Pick<Client, 'name'> & Partial<Client>,
  { now, newId }: RuleContext,
): Client => ({
  id: newId(),
  preferences: '',
  notes: '',
  styleTags: [],
  cautionTags: [],
  isVip: false,
  noShowCount: 0,
  revisitDays: DEFAULT_REVISIT_DAYS,
  balance: 0,
  createdAt: now,
  updatedAt: now,
  ...details,
});
