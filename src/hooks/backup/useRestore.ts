import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadLanguage } from '@/i18n';
import { isProblem } from '@/rules/backup/problem';
import type { Candidate } from '@/store/backup/candidate';
import { type Job, throwIfCancelled } from '@/store/backup/job';
import { removeTempDirectory } from '@/store/backup/paths';
import { restoreCandidate } from '@/store/backup/restore';
import type { AppThunk } from '@/store/createStore';
import type { Salon } from '@/types/salon';

import { useFeedback } from '../useFeedback';
import { useAppDispatch } from '../useStore';
import { useRunJob } from './useJob';

/** Reads a candidate and opens its preview. `read` resolves undefined if the user cancels. */
export type OpenPreview = (read: (job: Job) => AppThunk<Promise<Candidate | undefined>>) => unknown;

/** The flow shared by every restore source: validate, preview, swap, offer Undo. */
export function useRestore() {
  const { t } = useTranslation();
  const { confirm, showSuccess } = useFeedback();
  const dispatch = useAppDispatch();
  const runJob = useRunJob();
  const [candidate, setCandidate] = useState<Candidate>();
  const [isRestored, setIsRestored] = useState(false);

  // Home is a guarded route, available only after the restored salon has rendered.
  useEffect(() => {
    if (isRestored) router.dismissTo('/');
  }, [isRestored]);

  const openPreview: OpenPreview = (read) =>
    runJob(async (job) => {
      const result = await dispatch(read(job));
      throwIfCancelled(job);
      setCandidate(result);
    });

  const confirmDataLoss = () =>
    confirm({
      title: t('backup.recovery.loseTitle'),
      message: t('backup.problems.notSetAside'),
      confirmLabel: t('backup.recovery.loseConfirm'),
      isDestructive: true,
    });

  async function runRestoreJob(incoming: Candidate) {
    const outcome = await runJob((job) =>
      dispatch(restoreCandidate(incoming, job)).catch((error: unknown) => {
        if (isProblem(error, 'notSetAside')) return 'needsConfirmation' as const;
        throw error;
      }),
    );
    if (outcome !== 'needsConfirmation') return outcome;
    // Asked between two jobs, so that the question is not stacked on the progress dialog.
    if (!(await confirmDataLoss())) return undefined;
    return runJob((job) => dispatch(restoreCandidate(incoming, job, { mayLoseUnreadable: true })));
  }

  const applyCandidate = (incoming: Candidate) =>
    runRestoreJob(incoming).finally(() => dispatch(removeTempDirectory('restore')));

  async function undoRestore(salon: Salon) {
    if (!(await applyCandidate({ salon }))) return;
    const translate = await loadLanguage(salon.settings.language);
    showSuccess(translate('backup.restore.undone'));
  }

  async function acceptPreview(incoming: Candidate) {
    setCandidate(undefined);
    const outcome = await applyCandidate(incoming);
    if (!outcome) return;
    setIsRestored(true);
    const { replaced } = outcome;
    // `t` is still bound to the language of the replaced salon.
    const translate = await loadLanguage(incoming.salon.settings.language);
    showSuccess(
      translate('backup.restore.done'),
      replaced && { label: translate('common.undo'), onPress: () => undoRestore(replaced) },
    );
  }

  function closePreview() {
    setCandidate(undefined);
    void dispatch(removeTempDirectory('restore'));
  }

  return { candidate, openPreview, acceptPreview, closePreview, applyCandidate };
}
