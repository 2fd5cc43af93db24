import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { recoverInterruptedPhoto } from '@/store/photoThunks';

import { useFeedback } from '../useFeedback';
import { useAppDispatch } from '../useStore';

/** At launch, keeps the photo that she took while Android had closed the app behind the camera. */
export function useInterruptedPhoto(): void {
  const { t } = useTranslation();
  const { showSuccess, showFault } = useFeedback();
  const dispatch = useAppDispatch();

  const recover = useEffectEvent(async () => {
    const home = await dispatch(recoverInterruptedPhoto()).catch(showFault);
    if (!home) return;
    showSuccess(t(`photos.recovered.${home.kind}`), {
      label: t('photos.view'),
      onPress: () => router.push(`/${home.kind}/${home.id}`),
    });
  });

  useEffect(() => void recover(), []);
}
