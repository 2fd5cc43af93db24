import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadLanguage } from '@/i18n';
import { isProblem } from '@/rules/backup/problem';
import type { Candidate } from '@/store/backup/candidate';
import { type Job, stopIfCancelled } from '@/store/backup/job';
import { restore } from '@/store/backup/restore';
import { clearWorkFolder } from '@/store/backup/workFolders';
import type { AppThunk } from '@/store/createStore';
import type { Salon } from '@/types/salon';

import { useFeedback } from '../useFeedback';
import { useAppDispatch } from '../useStore';
import { useJob } from './useJob';
import { useShowProblem } from './useProblemText';

/** Reads and checks a backup, then shows it to her. The reading gives undefined if she backs out. */
export type Preview = (read: (job: Job) => AppThunk<Promise<Candidate | undefined>>) => unknown;

/** The steps that every restore takes, wherever it comes from: check, preview, swap, offer Undo. */
export function useRestore() {
  const { t } = useTranslation();
  const { confirm, showSuccess } = useFeedback();
  const dispatch = useAppDispatch();
  const showProblem = useShowProblem();
  const { progress, run } = useJob();
  const [candidate, setCandidate] = useState<Candidate>();
  const [isDone, setIsDone] = useState(false);

  // Home becomes a route only once the restored salon has been drawn.
  useEffect(() => {
    if (isDone) router.dismissTo('/');
  }, [isDone]);

  const preview: Preview = (read) =>
    run(async (job) => {
      const found = await dispatch(read(job));
      stopIfCancelled(job);
      setCandidate(found);
    });

  async function swap(chosen: Candidate, job: Job) {
    try {
      return await dispatch(restore(chosen, job));
    } catch (error) {
      if (!isProblem(error, 'notSetAside')) throw error;
      const mayLoseUnreadable = await confirm({
        title: t('backup.recovery.loseTitle'),
        message: t('backup.problems.notSetAside'),
        confirmLabel: t('backup.recovery.loseConfirm'),
        isDestructive: true,
      });
      return mayLoseUnreadable ? dispatch(restore(chosen, job, { mayLoseUnreadable })) : undefined;
    }
  }
  const replaceWith = (chosen: Candidate) => run((job) => swap(chosen, job));

  async function undo(salon: Salon) {
    const unwatched = { signal: new AbortController().signal, report: () => undefined };
    await dispatch(restore({ salon }, unwatched));
    showSuccess((await loadLanguage(salon.settings.language))('backup.restore.undone'));
  }

  async function accept(chosen: Candidate) {
    setCandidate(undefined);
    const outcome = await replaceWith(chosen);
    void dispatch(clearWorkFolder('restore'));
    if (!outcome) return;
    setIsDone(true);
    const { replaced } = outcome;
    const say = await loadLanguage(chosen.salon.settings.language);
    showSuccess(
      say('backup.restore.done'),
      replaced && { label: say('common.undo'), onPress: () => undo(replaced).catch(showProblem) },
    );
  }

  function decline() {
    setCandidate(undefined);
    void dispatch(clearWorkFolder('restore'));
  }

  return { progress, candidate, preview, accept, decline, replaceWith };
}

export type Restoring = ReturnType<typeof useRestore>;
