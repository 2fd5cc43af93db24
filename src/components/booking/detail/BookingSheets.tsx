import type { Span } from '@/rules/slots';
import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import type { MessageKind } from '@/types/message';
import { dayOf } from '@/utils/days';

import { CheckoutSheet } from '../../checkout/CheckoutSheet';
import { GapSheet } from '../../gap/GapSheet';
import { MessageSheet } from '../../message/MessageSheet';
import { CancelSeriesSheet } from './CancelSeriesSheet';
import { MoveSheet } from './MoveSheet';
import { NoteSheet } from './NoteSheet';
import { RepeatSheet } from './RepeatSheet';

const SHEETS = {
  checkout: CheckoutSheet,
  move: MoveSheet,
  repeat: RepeatSheet,
  cancelSeries: CancelSeriesSheet,
  note: NoteSheet,
};

export type BookingSheet =
  | { name: keyof typeof SHEETS }
  | { name: 'message'; kind?: MessageKind }
  | { name: 'gap'; span: Span };

/** What each part of the booking screen is given. `client` is absent once she is deleted. */
export interface BookingPartProps {
  booking: Booking;
  client?: Client;
  onOpen: (sheet: BookingSheet) => void;
}

interface BookingSheetsProps extends Omit<BookingPartProps, 'onOpen'> {
  sheet: BookingSheet;
  onClose: () => void;
}

export function BookingSheets({ sheet, booking, client, onClose }: BookingSheetsProps) {
  if (sheet.name === 'gap') {
    return <GapSheet day={dayOf(booking.start)} span={sheet.span} onClose={onClose} />;
  }
  if (sheet.name === 'message') {
    const about = sheet.kind && { kind: sheet.kind, booking };
    return client ? <MessageSheet client={client} {...about} onClose={onClose} /> : null;
  }
  const Chosen = SHEETS[sheet.name];
  return <Chosen booking={booking} onClose={onClose} />;
}
