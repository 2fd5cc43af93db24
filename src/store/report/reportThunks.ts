import type { TFunction } from 'i18next';

import type { Formats } from '@/i18n/formats';
import type { DayRange } from '@/types/primitives';
import { dayOf } from '@/utils/days';

import type { AppThunk } from '../createStore';
import { exportPath, shareTextFile } from '../shareThunks';

const fileNameFor = ({ from, to }: DayRange, extension: string) =>
  `topcoat-${from === to ? from : `${from}_${to}`}.${extension}`;

export const shareReportCsv =
  (range: DayRange, t: TFunction): AppThunk =>
  async (dispatch, getState, { clock, device: { decimalMark } }) => {
    const { reportCsv } = await import('./reportCsv');
    const text = reportCsv(getState().salon, range, { t, decimalMark, today: dayOf(clock.now()) });
    await dispatch(shareTextFile({ name: fileNameFor(range, 'csv'), mimeType: 'text/csv', text }));
  };

export const shareStatement =
  (range: DayRange, words: { t: TFunction; formats: Formats }): AppThunk =>
  async (_dispatch, getState, { clock, printer }) => {
    const { statementHtml } = await import('./statementHtml');
    const html = statementHtml(getState().salon, range, { ...words, today: dayOf(clock.now()) });
    await printer.sharePdf(html, exportPath(fileNameFor(range, 'pdf')));
  };
