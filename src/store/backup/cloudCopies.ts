import { BackupError } from '@/rules/backup/problem';
import { SCHEMA_VERSION } from '@/rules/salon/document';
import type { Work } from '@/services/backup';
import type { CloudCopy } from '@/services/cloud';
import type { FilePath } from '@/services/files';

import type { AppThunk } from '../createStore';
import type { Candidate } from './candidate';
import { callBackend } from './cloudCall';
import { checkSpace, type Job, startStep } from './job';
import { recordBackup } from './newWork';
import { ownCloudCopyNote } from './notes';
import { packBackup, type PackedBackup } from './packBackup';
import { removeTempDirectory, allocateTempDirectory } from './paths';
import { readBackup } from './readBackup';

export const listCloudCopies = (outer?: Work) =>
  callBackend((backend, work) => backend.listCopies(work), outer);

/** The cloud's latest copy, unless it is the one that this phone last wrote or restored. */
export const findConflictingCopy =
  (job: Job): AppThunk<Promise<CloudCopy | undefined>> =>
  async (dispatch, getState, { deviceNotes }) => {
    const [latest] = await dispatch(listCloudCopies(startStep(job, 'connecting')));
    // The note can outlive its salon, if the salon's storage was erased and the user onboarded again.
    if (!getState().salon.settings.lastBackupAt) return latest;
    return latest?.uploadedAt === (await ownCloudCopyNote.read(deviceNotes)) ? undefined : latest;
  };

export const uploadBackup =
  (job: Job): AppThunk<Promise<{ copy: CloudCopy; packed: PackedBackup }>> =>
  async (dispatch, _getState, { deviceNotes }) => {
    const packed = await dispatch(packBackup(job));
    const { zip, createdAt } = packed;
    try {
      const copy = await dispatch(
        callBackend((backend, work) => backend.upload(zip, work), startStep(job, 'uploading')),
      );
      // A missing note only causes an extra prompt before the next upload.
      await ownCloudCopyNote.write(deviceNotes, copy.uploadedAt).catch(() => undefined);
      await dispatch(recordBackup(createdAt));
      return { copy, packed };
    } finally {
      await dispatch(removeTempDirectory('backup'));
    }
  };

export const readCloudCopy =
  (copy: CloudCopy, job: Job): AppThunk<Promise<Candidate>> =>
  async (dispatch, _getState, { files }) => {
    if (copy.version > SCHEMA_VERSION) throw new BackupError({ code: 'newer' });
    const downloading = startStep(job, 'downloading');
    const zip: FilePath = `${await dispatch(allocateTempDirectory('download'))}/backup.zip`;
    try {
      // Photos barely shrink, so what the zip holds takes as much room again.
      await checkSpace(files, 2 * copy.size);
      await dispatch(
        callBackend((backend, work) => backend.download(copy, zip, work), downloading),
      );
      if ((await files.sizeOf(zip)) !== copy.size) throw new BackupError({ code: 'offline' });
      return { ...(await dispatch(readBackup(zip, job))), cloudCopy: copy.uploadedAt };
    } finally {
      await dispatch(removeTempDirectory('download'));
    }
  };
