import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { saveSalon } from '@/store/salonThunks';

import { Button } from '../common/Button';
import { Text } from '../common/Text';

const RETRY_EVERY_MS = 4000;

/** Stays above every screen, and keeps retrying, until a failed save has gone through. */
export function UnsavedWorkBanner() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const hasUnsavedWork = useAppSelector((state) => state.storage.hasUnsavedWork);

  useEffect(() => {
    if (!hasUnsavedWork) return;
    const timer = setInterval(() => void dispatch(saveSalon()), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasUnsavedWork]);

  if (!hasUnsavedWork) return null;
  return (
    <View role="alert" className="bg-danger-solid" style={{ paddingTop: top }}>
      <View className="flex-row items-center gap-3 px-4 py-2.5">
        <View className="flex-1">
          <Text bold size="label" color="white">
            {t('common.unsaved.title')}
          </Text>
          <Text size="caption" color="white">
            {t('common.unsaved.message')}
          </Text>
        </View>
        <Button compact label={t('common.retry')} onPress={() => dispatch(saveSalon())} />
      </View>
    </View>
  );
}
