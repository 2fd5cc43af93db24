import { TEXT_LIMITS } from '@/constants/limits';
import type { PhotoPurpose, PortfolioDraft, PortfolioItem } from '@/types/portfolio';
import { isRealDay } from '@/utils/days';

import { addRow, removeRow, updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';

export interface PortfolioRefusal {
  code: 'noPhoto' | 'invalid' | 'missing';
}

/** Adds an item, or changes the one that has the draft's id. */
export const savePortfolioItem: Rule<PortfolioDraft, PortfolioItem, PortfolioRefusal> = (
  salon,
  { id, clientId, bookingId, date, beforeUri, afterUri, caption },
  { newId },
) => {
  if (!beforeUri && !afterUri) return refuse({ code: 'noPhoto' });
  if (!isRealDay(date) || caption.trim().length > TEXT_LIMITS.line)
    return refuse({ code: 'invalid' });
  const saved = findRow(salon, 'portfolio', id);
  if ((id && !saved) || (clientId && !findRow(salon, 'clients', clientId)))
    return refuse({ code: 'missing' });

  // Given to another client, the photos are no longer of that visit.
  const booking = findRow(salon, 'bookings', bookingId);
  const details = {
    clientId,
    bookingId: booking?.clientId === clientId ? booking?.id : undefined,
    date,
    beforeUri,
    afterUri,
    caption: caption.trim(),
  };
  const item = { ...(saved ?? { id: newId() }), ...details };
  const change = saved ? updateRow('portfolio', saved, details) : addRow('portfolio', item);
  return accept('portfolioItemSaved', [change], item);
};

/** The files stay until no safety copy needs them, so the item that it gives can be put back. */
export const deletePortfolioItem: Rule<string, PortfolioItem, PortfolioRefusal> = (salon, id) => {
  const item = findRow(salon, 'portfolio', id);
  if (!item) return refuse({ code: 'missing' });
  return accept('portfolioItemDeleted', [removeRow('portfolio', item)], item);
};

export const restorePortfolioItem: Rule<PortfolioItem> = (salon, item) =>
  accept(
    'portfolioItemRestored',
    findRow(salon, 'portfolio', item.id) ? [] : [addRow('portfolio', item)],
  );

/** Puts a photo where it was meant to go or, failing that, in today's portfolio. */
export const keepInterruptedPhoto: Rule<
  { name: string; purpose?: PhotoPurpose },
  PortfolioItem | undefined,
  PortfolioRefusal
> = (salon, { name, purpose }, context) => {
  const client = purpose?.kind === 'profile' && findRow(salon, 'clients', purpose.clientId);
  if (client) {
    const change = updateRow('clients', client, { photoUri: name, updatedAt: context.now });
    return accept('clientPhotoRecovered', [change]);
  }
  if (purpose?.kind === 'work') {
    const draft = { ...purpose.draft, [`${purpose.side}Uri`]: name };
    const outcome = savePortfolioItem(salon, draft, context);
    if (outcome.ok) return outcome;
  }
  return savePortfolioItem(salon, { date: context.today, afterUri: name, caption: '' }, context);
};
