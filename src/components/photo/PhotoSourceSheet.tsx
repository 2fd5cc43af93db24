import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '@/hooks/useStore';
import type { PhotoProblem, PhotoSource } from '@/services/photos';
import { addPhoto } from '@/store/photoThunks';
import type { PhotoPurpose } from '@/types/portfolio';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { OpenSettingsButton } from '../common/OpenSettingsButton';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface Setback {
  source: PhotoSource;
  problem: PhotoProblem;
}

function SetbackBanner({ source, problem }: Setback) {
  const { t } = useTranslation();
  const key = problem === 'denied' ? (`${source}Denied` as const) : problem;
  return (
    <Banner
      isAlert
      tone="warning"
      icon={source === 'camera' ? 'camera-off-outline' : 'image-off-outline'}
      title={t(`photos.${key}.title`)}
      message={t(`photos.${key}.message`)}
    >
      {problem === 'denied' && <OpenSettingsButton />}
    </Banner>
  );
}

interface PhotoSourceSheetProps {
  title?: string;
  /** Where the photo goes if the app is closed behind the camera; by default, the portfolio. */
  purpose?: PhotoPurpose;
  /** Called once the files are stored, just before `onClose`. */
  onPicked: (photoName: string) => unknown;
  onClose: () => void;
}

export function PhotoSourceSheet({ title, purpose, onPicked, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [setback, setSetback] = useState<Setback>();

  async function pickFrom(source: PhotoSource) {
    const added = await dispatch(addPhoto(source, purpose));
    if (added.status === 'cancelled') return setSetback(undefined);
    if (added.status !== 'stored') return setSetback({ source, problem: added.status });
    await onPicked(added.name);
    onClose();
  }

  return (
    <Sheet title={title ?? t('photos.add')} onClose={onClose}>
      {setback && <SetbackBanner {...setback} />}
      <View className="gap-2">
        <Button icon="camera" label={t('photos.camera')} onPress={() => pickFrom('camera')} />
        <Button
          variant="tinted"
          icon="image-multiple-outline"
          label={t('photos.library')}
          onPress={() => pickFrom('library')}
        />
      </View>
      <Text size="caption" color="muted" className="text-center">
        {t('photos.noLocation')}
      </Text>
    </Sheet>
  );
}
