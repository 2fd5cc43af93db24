import { TEXT_LIMITS } from '@/constants/limits';
import { TIP_SIZE_LENGTH } from '@/constants/nails';
import { type NailChart, type NailSet, nailSetSchema, tipSizesSchema } from '@/types/nailChart';
import { dayOf } from '@/utils/days';
import { normalizeDigits } from '@/utils/digits';

import { addRow, removeRow, updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';
import { chartOf, isChartable, lastChartOf } from './history';
import { repeatOf } from './sets';

export interface ChartRefusal {
  code: 'missing' | 'noVisit' | 'invalid';
}

/** A visit has one chart, so saving again replaces it. */
export const saveNailChart: Rule<NailSet & { bookingId: string }, NailChart, ChartRefusal> = (
  salon,
  { bookingId, shape, length, nails },
  { newId },
) => {
  const booking = findRow(salon, 'bookings', bookingId);
  if (!booking || !findRow(salon, 'clients', booking.clientId)) return refuse({ code: 'missing' });
  if (!isChartable(booking)) return refuse({ code: 'noVisit' });

  const { data: set } = nailSetSchema.safeParse({
    shape,
    length,
    nails: nails.map((nail) => ({ ...nail, code: nail.code?.trim() || undefined })),
  });
  if (!set || set.nails.some(({ code = '' }) => code.length > TEXT_LIMITS.tag))
    return refuse({ code: 'invalid' });

  const saved = chartOf(salon, booking);
  const { clientId, start } = booking;
  const chart = { ...set, id: saved?.id ?? newId(), bookingId, clientId, date: dayOf(start) };
  const change = saved ? updateRow('nailCharts', saved, chart) : addRow('nailCharts', chart);
  return accept('nailChartSaved', [change], chart);
};

/** "Same as last time" for the booking with this id. */
export const repeatLastChart: Rule<string, NailChart, ChartRefusal> = (
  salon,
  bookingId,
  context,
) => {
  const before = findRow(salon, 'bookings', bookingId);
  const last =
    before && lastChartOf(salon, { clientId: before.clientId, today: context.today, before });
  if (!last) return refuse({ code: 'missing' });
  return saveNailChart(salon, { ...repeatOf(last), bookingId }, context);
};

export const deleteNailChart: Rule<string> = (salon, id) => {
  const chart = findRow(salon, 'nailCharts', id);
  return accept('nailChartDeleted', chart ? [removeRow('nailCharts', chart)] : []);
};

export const saveTipSizes: Rule<{ clientId: string; sizes: string[] }, undefined, ChartRefusal> = (
  salon,
  { clientId, sizes: typed },
  { now },
) => {
  const client = findRow(salon, 'clients', clientId);
  if (!client) return refuse({ code: 'missing' });
  const { data: sizes } = tipSizesSchema.safeParse(
    typed.map((size) => normalizeDigits(size).trim()),
  );
  if (!sizes || sizes.some((size) => size.length > TIP_SIZE_LENGTH))
    return refuse({ code: 'invalid' });
  const tipSizes = sizes.some(Boolean) ? sizes : undefined;
  return accept('tipSizesSaved', [updateRow('clients', client, { tipSizes, updatedAt: now })]);
};
