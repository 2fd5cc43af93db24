import { MAX_IMPORT_BYTES } from '@/constants/import';
import type { DraftContext, DraftResult, ImportDraft, Revision } from '@/rules/import/draft';
import type { ListSource } from '@/rules/import/files/readSheets';
import { refuse } from '@/rules/salon/rule';
import type { PickedFile } from '@/services/files';
import type { ColumnRole, ContactCard, ImportedClient } from '@/types/import';
import { dayOf } from '@/utils/days';
import { runInSlices, type SliceOptions, yieldToEventLoop } from '@/utils/timeSlicing';

import type { AppThunk } from './createStore';
import { perform } from './salonThunks';
import { shareTextFile } from './shareThunks';

type FieldLabels = Record<ColumnRole, string>;

export interface DraftJob extends SliceOptions {
  labels: FieldLabels;
}

/** Resolves undefined when the job is aborted. */
export type DraftThunk = AppThunk<Promise<DraftResult | undefined>>;

// The reader brings encoding tables and phone metadata, which a launch should not evaluate.
const loadReader = () => import('@/rules/import/draft');

const getDraftContext =
  (labels?: FieldLabels): AppThunk<DraftContext> =>
  (_dispatch, getState, { clock, device }) => {
    const { clients, settings } = getState().salon;
    return {
      existingClients: clients,
      currency: settings.currency,
      today: dayOf(clock.now()),
      region: device.region,
      labels,
    };
  };

export const openSourceDraft =
  (source: ListSource, job: DraftJob): DraftThunk =>
  async (dispatch) => {
    // Loading the reader blocks the thread, so the progress bar is drawn first.
    job.onProgress(0);
    await yieldToEventLoop();
    const { openDraft } = await loadReader();
    return runInSlices(openDraft(source, dispatch(getDraftContext(job.labels))), job);
  };

export const openFileDraft =
  (file: PickedFile, job: DraftJob): DraftThunk =>
  async (dispatch, _getState, { files }) => {
    try {
      if (file.size > MAX_IMPORT_BYTES) return refuse({ code: 'tooLarge' });
      return await dispatch(openSourceDraft({ bytes: await files.readBytes(file.path) }, job));
    } finally {
      await files.remove(file.path);
    }
  };

export const applyRevision =
  (draft: ImportDraft, revision: Revision, job: DraftJob): DraftThunk =>
  async (dispatch) => {
    const { reviseDraft } = await loadReader();
    return runInSlices(reviseDraft(draft, revision, dispatch(getDraftContext(job.labels))), job);
  };

/** Stores the draft's clients as one event, and resolves to the number added. */
export const importDraft =
  ({ clients }: ImportDraft, separate: ReadonlySet<ImportedClient>): AppThunk<Promise<number>> =>
  async (dispatch, _getState, { device: { region } }) => {
    // The rule blocks the thread for a long list, so the saving indicator is drawn first.
    await yieldToEventLoop();
    const { importClients } = await import('@/rules/import/importClients');
    const outcome = await dispatch(perform(importClients, { clients, separate, region }));
    return outcome.ok ? outcome.value : 0;
  };

export const readContact =
  (card: ContactCard): AppThunk<Promise<ImportedClient['details'] | undefined>> =>
  async (dispatch) => {
    const { readContactCard } = await loadReader();
    return readContactCard(card, dispatch(getDraftContext()));
  };

export const shareClientCsv =
  (labels: FieldLabels): AppThunk =>
  async (dispatch, getState, { clock, device: { decimalMark } }) => {
    const { clientListCsv } = await import('@/rules/import/exportClients');
    const text = clientListCsv(getState().salon, { labels, decimalMark });
    const name = `topcoat-clients-${dayOf(clock.now())}.csv`;
    await dispatch(shareTextFile({ name, mimeType: 'text/csv', text }));
  };
