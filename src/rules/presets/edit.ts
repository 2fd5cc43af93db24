import type { ServicePreset } from '@/types/preset';
import type { Tables } from '@/types/salon';

import { addRow, removeRow, updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';
import { orderedPresets } from './menu';

type PresetDetails = Omit<ServicePreset, 'id' | 'sortOrder' | 'stockKey'> & { id?: string };

export const savePreset: Rule<PresetDetails> = (salon, { id, ...details }, { newId }) => {
  const preset = findRow(salon, 'presets', id);
  if (!preset) {
    const sortOrder = (orderedPresets(salon.presets).at(-1)?.sortOrder ?? -1) + 1;
    return accept('presetAdded', [addRow('presets', { ...details, id: id ?? newId(), sortOrder })]);
  }
  const fields = ['name', 'category', 'durationMin', 'price'] as const;
  const isEdited = fields.some((field) => details[field] !== preset[field]);
  const stockKey = isEdited ? undefined : preset.stockKey;
  return accept('presetEdited', [updateRow('presets', preset, { ...details, stockKey })]);
};

/** Swaps a preset with its neighbour in the list. */
export const movePreset: Rule<{ id: string; by: -1 | 1 }> = (salon, { id, by }) => {
  const presets = orderedPresets(salon.presets);
  const at = presets.findIndex((preset) => preset.id === id);
  const [moved, neighbour] = [presets[at], presets[at + by]];
  if (!moved || !neighbour) return accept('presetMoved', []);
  return accept('presetMoved', [
    updateRow('presets', moved, { sortOrder: neighbour.sortOrder }),
    updateRow('presets', neighbour, { sortOrder: moved.sortOrder }),
  ]);
};

const isInUse = ({ bookings, payments }: Tables<'bookings' | 'payments'>, id: string) =>
  Object.values(bookings).some((page) => page.some(({ presetIds }) => presetIds.includes(id))) ||
  Object.values(payments).some((page) =>
    page.some(({ lines }) => lines.some(({ presetId }) => presetId === id)),
  );

/** One that a booking or a sale has used is deactivated, not deleted. */
export const removePreset: Rule<{ id: string }, 'deleted' | 'deactivated', { code: 'missing' }> = (
  salon,
  { id },
) => {
  const preset = findRow(salon, 'presets', id);
  if (!preset) return refuse({ code: 'missing' });
  return isInUse(salon, id)
    ? accept('presetDeactivated', [updateRow('presets', preset, { active: false })], 'deactivated')
    : accept('presetDeleted', [removeRow('presets', preset)], 'deleted');
};
