import { useTranslation } from 'react-i18next';

import { BackupError } from '@/rules/backup/problem';

import { useFeedback } from '../useFeedback';
import { useFormats } from '../useFormats';
import { useFileSize } from './useFileSize';

const TRANSLATED_REFUSALS = [
  'kakao_unavailable',
  'no_backup',
  'server_fault',
  'too_large',
  'too_many_requests',
] as const;

export function useProblemText(): (error: unknown) => string {
  const { t } = useTranslation();
  const { number } = useFormats();
  const fileSize = useFileSize();
  return (error) => {
    if (!(error instanceof BackupError)) return t('common.errors.unexpected');
    const { problem } = error;
    switch (problem.code) {
      case 'noSpace':
      case 'tooLarge':
        return t(`backup.problems.${problem.code}`, { size: fileSize(problem.bytes) });
      case 'tooManyFiles':
        return t('backup.problems.tooManyFiles', { limit: number(problem.limit) });
      case 'refused': {
        const reason = TRANSLATED_REFUSALS.find((known) => known === problem.reason);
        return reason
          ? t(`cloud.refusals.${reason}`)
          : t('cloud.refusals.other', { message: problem.message });
      }
      default:
        return t(`backup.problems.${problem.code}`);
    }
  };
}

export function useShowProblem(): (error: unknown) => void {
  const { showError, showFault } = useFeedback();
  const problemText = useProblemText();
  return (error) =>
    error instanceof BackupError ? showError(problemText(error)) : showFault(error);
}
