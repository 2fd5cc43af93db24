import { TEXT_LIMITS } from '@/constants/limits';
import { MESSAGE_KINDS } from '@/constants/messages';
import type { MessageKind, MessageTemplate } from '@/types/message';
import type { Tables } from '@/types/salon';

import { addRow, removeRow, updateRow } from '../salon/changes';
import { allRows, findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';
import { placeholdersIn } from './fillTemplate';

export type StockBodies = Record<MessageKind, string>;

const stockKindOf = (id: string | undefined) => MESSAGE_KINDS.find((kind) => kind === id);

/** One of each kind, in her words where she has edited it, and then those that she added. */
export const templatesOf = (salon: Tables<'templates'>, stock: StockBodies): MessageTemplate[] => [
  ...MESSAGE_KINDS.map(
    (kind) => findRow(salon, 'templates', kind) ?? { id: kind, kind, body: stock[kind] },
  ),
  ...allRows(salon.templates).filter(({ id }) => !stockKindOf(id)),
];

/** A slip such as `{nmae}`, which would reach every client as it is. */
export const unknownPlaceholderIn = (body: string): string | undefined =>
  placeholdersIn(body).find(({ name }) => !name)?.typed;

interface TemplateDraft {
  /** Absent for a new template. */
  id?: string;
  title?: string;
  body: string;
}

export const saveTemplate: Rule<
  TemplateDraft,
  undefined,
  { code: 'empty' | 'tooLong' | 'unknownPlaceholder' }
> = (salon, draft, { newId }) => {
  const stockKind = stockKindOf(draft.id);
  const body = draft.body.trim();
  const title = stockKind ? undefined : (draft.title ?? '').trim();
  if (body === '' || title === '') return refuse({ code: 'empty' });
  if (body.length > TEXT_LIMITS.note || (title ?? '').length > TEXT_LIMITS.tag)
    return refuse({ code: 'tooLong' });
  if (unknownPlaceholderIn(body)) return refuse({ code: 'unknownPlaceholder' });

  const stored = findRow(salon, 'templates', draft.id);
  return accept('templateSaved', [
    stored
      ? updateRow('templates', stored, { title, body })
      : addRow('templates', { id: draft.id ?? newId(), kind: stockKind ?? 'general', title, body }),
  ]);
};

/** A stock template goes back to its original wording. */
export const deleteTemplate: Rule<{ id: string }> = (salon, { id }) => {
  const stored = findRow(salon, 'templates', id);
  return accept('templateDeleted', stored ? [removeRow('templates', stored)] : []);
};
