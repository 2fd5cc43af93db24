import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before she leaves a screen with unsaved changes. Call the result once they are saved. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);
  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((mayLeave) => mayLeave && navigation.dispatch(data.action));
  });
  return () => {
    isSaved.current = true;
  };
}
