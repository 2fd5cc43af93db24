import { MAX_AMOUNT, TEXT_LIMITS } from '@/constants/limits';
import type { Booking } from '@/types/booking';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { dayOf } from '@/utils/days';

import { addRow, updateRow } from '../salon/changes';
import { rowsOfClient } from '../salon/clientRows';
import { findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';
import { contains } from '../slots';
import type { Schedule } from './availability';
import { findConflict, findOverlap, type Placement } from './conflicts';
import { holdsTime, spanOf } from './diary';
import { type BookingRefusal, findBooked } from './refusal';
import { durationOf, listPriceOf, servicesFor } from './services';

interface BookingRequest {
  clientId: string;
  start: LocalTime;
  presetIds: readonly string[];
  /** The services' sum unless given. */
  price?: number;
  note?: string;
}

const RECORD_TABLES = ['payments', 'balanceTxs', 'nailCharts', 'portfolio'] as const;

/** Money, photos and nail charts are filed under the client as well as the booking. */
const hasRecords = (salon: Salon, { id, clientId }: Booking) =>
  RECORD_TABLES.some((table) =>
    rowsOfClient(salon, table, clientId).some(({ bookingId }) => bookingId === id),
  );

function checkDetails(salon: Salon, request: BookingRequest, booking?: Booking) {
  const { clientId, start, note = booking?.note ?? '' } = request;
  if (clientId !== booking?.clientId) {
    if (!findRow(salon, 'clients', clientId)) return refuse({ code: 'clientMissing' });
    if (booking && hasRecords(salon, booking)) return refuse({ code: 'clientFixed' });
  }
  const services = servicesFor(salon, request.presetIds, booking?.services);
  const durationMin = durationOf(services);
  const isOnMenu = services.length === new Set(request.presetIds).size;
  if (durationMin === 0 || !isOnMenu) return refuse({ code: 'noServices' });

  const price = request.price ?? listPriceOf(services);
  const isAmount = Number.isInteger(price) && price >= 0 && price <= MAX_AMOUNT;
  if (!isAmount || note.length > TEXT_LIMITS.note) return refuse({ code: 'invalidDetails' });

  const conflict = findPlacementConflict(salon, { start, durationMin }, booking);
  if (conflict) return refuse(conflict);
  const presetIds = services.flatMap((line) => line.presetId ?? []);
  const details = { clientId, start, durationMin, presetIds, services, price, note };
  return { ok: true as const, details };
}

/** `booking` keeps the time that it already holds, even if hours or time off have since changed. */
export function findPlacementConflict(salon: Schedule, placement: Placement, booking?: Booking) {
  const conflict = findConflict(salon, { id: booking?.id, ...placement });
  const isWithinCurrentTime =
    booking &&
    holdsTime(booking) &&
    dayOf(booking.start) === dayOf(placement.start) &&
    contains(spanOf(booking), spanOf(placement));
  return isWithinCurrentTime && conflict?.code !== 'invalidTime' ? undefined : conflict;
}

/** A reminder that named the old time no longer counts as sent. */
export const startingAt = (booking: Booking, start: LocalTime): Partial<Booking> =>
  start === booking.start ? {} : { start, remindedAt: undefined };

/** `newBookingId` is a fresh id, for a caller that must know it before the booking is saved. */
export const createBooking: Rule<
  BookingRequest & { newBookingId?: string },
  Booking,
  BookingRefusal
> = (salon, request, { newId }) => {
  const checked = checkDetails(salon, request);
  if (!checked.ok) return checked;
  const id = request.newBookingId ?? newId();
  const booking: Booking = { id, ...checked.details, status: 'booked' };
  return accept('booked', [addRow('bookings', booking)], booking);
};

export const editBooking: Rule<
  BookingRequest & { bookingId: string },
  undefined,
  BookingRefusal
> = (salon, request) => {
  const found = findBooked(salon, request.bookingId);
  if (!found.ok) return found;
  const checked = checkDetails(salon, request, found.booking);
  if (!checked.ok) return checked;
  const patch = { ...checked.details, ...startingAt(found.booking, request.start) };
  if (request.clientId !== found.booking.clientId) patch.remindedAt = patch.seriesId = undefined;
  return accept('bookingEdited', [updateRow('bookings', found.booking, patch)]);
};

/** Gives the booking as it was, for `undoMove`. */
export const moveBooking: Rule<{ bookingId: string; start: LocalTime }, Booking, BookingRefusal> = (
  salon,
  { bookingId, start },
) => {
  const found = findBooked(salon, bookingId);
  if (!found.ok) return found;
  const { booking } = found;
  const conflict = findPlacementConflict(salon, { ...booking, start }, booking);
  if (conflict) return refuse(conflict);
  const move = updateRow('bookings', booking, startingAt(booking, start));
  return accept('bookingMoved', [move], booking);
};

/** Only another booking can stop it: she may well have moved it out of time off. */
export const undoMove: Rule<Booking, undefined, BookingRefusal> = (
  salon,
  { id, start, remindedAt },
) => {
  const found = findBooked(salon, id);
  if (!found.ok) return found;
  const conflict = findOverlap(salon, { ...found.booking, start });
  if (conflict) return refuse(conflict);
  return accept('moveUndone', [updateRow('bookings', found.booking, { start, remindedAt })]);
};

/** Unlike the rest of a booking, its note can be changed whatever its status. */
export const changeBookingNote: Rule<
  { bookingId: string; note: string },
  undefined,
  BookingRefusal
> = (salon, { bookingId, note }) => {
  const booking = findRow(salon, 'bookings', bookingId);
  if (!booking) return refuse({ code: 'missing' });
  if (note.length > TEXT_LIMITS.note) return refuse({ code: 'invalidDetails' });
  return accept('bookingEdited', [updateRow('bookings', booking, { note })]);
};
