import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { type Feedback, FeedbackContext, type Question } from '@/hooks/useFeedback';
import { useAppStore } from '@/hooks/useStore';
import { faultOccurred } from '@/store/faults';

import { Layer } from '../common/Layer';
import { ConfirmDialog } from './ConfirmDialog';
import { type Notice, Snackbar } from './Snackbar';

type OpenQuestion = Question & { answer: (isConfirmed: boolean) => void };

/** The app's one snackbar and one confirm dialog. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [notice, setNotice] = useState<Notice>();
  const [[question], setQuestions] = useState<OpenQuestion[]>([]);
  const dismissNotice = useCallback(() => setNotice(undefined), []);

  const feedback = useMemo<Feedback>(
    () => ({
      showSuccess(message, action) {
        if (!store.getState().storage.hasUnsavedWork)
          setNotice({ kind: 'success', message, action });
      },
      showError: (message, action) => setNotice({ kind: 'error', message, action }),
      showFault(error) {
        console.error(error);
        store.dispatch(faultOccurred(error));
        setNotice({ kind: 'error', message: t('common.errors.unexpected') });
      },
      confirm(asked) {
        Keyboard.dismiss();
        return new Promise((answer) => setQuestions((open) => [...open, { ...asked, answer }]));
      },
    }),
    [store, t],
  );

  function answer(isConfirmed: boolean) {
    question?.answer(isConfirmed);
    setQuestions((open) => open.filter((each) => each !== question));
  }

  return (
    <FeedbackContext value={feedback}>
      <Layer isCovered={!!question} className="flex-1">
        <Portal.Host>{children}</Portal.Host>
      </Layer>
      {question && <ConfirmDialog question={question} onAnswer={answer} />}
      {notice && <Snackbar notice={notice} onDismiss={dismissNotice} />}
    </FeedbackContext>
  );
}
