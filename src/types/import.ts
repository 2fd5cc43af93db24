import type { COLUMN_ROLES } from '../constants/import';
import type { Client } from './client';
import type { Day } from './primitives';

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** A row that has something in it, numbered as her spreadsheet numbers it. */
export interface Line {
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  lines: Line[];
  /** Present for contacts, whose fields need no recognising. */
  roles?: readonly ColumnRole[];
}

export interface Column {
  heading: string;
  /** Absent when the column is left out. */
  role?: ColumnRole;
}

/** A sheet without its title, headings and totals. */
export interface ClientTable {
  hasHeadings: boolean;
  columns: Column[];
  lines: Line[];
}

/** One person in a vCard file or in the phone's address book. */
export interface ContactCard extends Partial<
  Record<Exclude<ColumnRole, 'mobile' | 'phone'>, string>
> {
  phones: { label: string; number: string }[];
}

export interface ImportedClient {
  details: Pick<Client, 'name'> &
    Partial<Omit<Client, 'id' | 'balance' | 'createdAt' | 'updatedAt'>>;
  balance?: number;
  stamps?: number;
  lastVisit?: Day;
}

export interface ListedClient extends ImportedClient {
  row: number;
}

export type ProblemCause =
  | 'noName'
  | 'invalidPhone'
  | 'invalidDate'
  | 'invalidAmount'
  | 'unreadable'
  | 'rounded'
  | 'lunar'
  | 'future'
  | 'tooLong'
  | 'cut';

/** Only a row with no name is left out. Any other problem costs one field, whose text is kept. */
export interface Problem {
  row: number;
  name: string;
  field: ColumnRole;
  cause: ProblemCause;
  typed: string;
}

export type DateOrder = 'dayFirst' | 'monthFirst';
export type DateRole = 'birthday' | 'lastVisit';

export interface ListRefusal {
  code: 'tooLarge' | 'tooManyRows' | 'empty' | 'oldExcel' | 'damaged' | 'notAList';
}
