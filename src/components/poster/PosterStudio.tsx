import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { TEXT_LIMITS } from '@/constants/limits';
import { usePictureSharing } from '@/hooks/photo/usePictureSharing';
import { usePosterCapture } from '@/hooks/photo/usePosterCapture';
import { usePerform } from '@/hooks/usePerform';
import { useSalon, useSetting } from '@/hooks/useSalon';
import { isNotForPosting } from '@/rules/portfolio/queries';
import { changePreferences } from '@/rules/settings/preferences';
import {
  POSTER_PALETTE_NAMES,
  POSTER_PALETTES,
  type PosterPaletteName,
} from '@/theme/posterColors';
import type { PixelSize, PortfolioItem } from '@/types/portfolio';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Input } from '../form/Input';
import { Labelled } from '../form/Labelled';
import { Screen } from '../layout/Screen';
import { Swatch } from '../nails/Swatch';
import { PosterContext } from './posterContext';
import { PosterPreview } from './PosterPreview';

interface PosterStudioProps {
  title: string;
  pixels: PixelSize;
  fileName: string;
  /** The portfolio item on show, if any, and the photos that `art` draws. */
  item?: PortfolioItem;
  photoNames: readonly string[];
  art: ReactNode;
  /** What `art` says, for a screen reader. */
  words: readonly string[];
  /** Why there is nothing to share. */
  obstacle?: string;
  /** The choices particular to this poster. */
  children: ReactNode;
}

/** Previews a poster, lets her choose its colours, and shares it. */
export function PosterStudio(props: PosterStudioProps) {
  const { title, pixels, fileName, item, photoNames, art, words, obstacle, children } = props;
  const { t } = useTranslation();
  const perform = usePerform();
  const sharePicture = usePictureSharing();
  const { viewRef, trackPhotoLoad, writeTo } = usePosterCapture(pixels);
  const isPrivate = useSalon((salon) => !!item && isNotForPosting(salon, item));
  const [paletteName, setPaletteName] = useState<PosterPaletteName>('cream');
  const savedName = useSetting('salonName');
  // A salon with no name is asked for one here, where its absence shows.
  const [typedName, setTypedName] = useState(savedName ? undefined : '');
  const salonName = typedName?.trim() ?? savedName;

  async function saveSalonName() {
    if (salonName !== savedName) await perform(changePreferences, { salonName });
  }

  async function share() {
    Keyboard.dismiss();
    await saveSalonName();
    await sharePicture({ item, photoNames, fileName, writeTo });
  }

  return (
    <Screen
      title={title}
      icon="creation"
      footer={
        <Button
          icon="share-variant"
          label={t('common.share')}
          disabled={!!obstacle}
          onPress={share}
        />
      }
    >
      {!!obstacle && <Banner tone="info" icon="information-outline" message={obstacle} />}
      <View className="gap-2">
        <PosterContext value={{ palette: POSTER_PALETTES[paletteName], salonName, trackPhotoLoad }}>
          <PosterPreview
            ref={viewRef}
            pixels={pixels}
            label={[t('posters.preview'), salonName, ...words].filter(Boolean).join('. ')}
          >
            {art}
          </PosterPreview>
        </PosterContext>
        <View
          role="radiogroup"
          aria-label={t('nails.tools.color')}
          className="-mb-2 flex-row justify-center gap-1"
        >
          {POSTER_PALETTE_NAMES.map((name) => (
            <Swatch
              key={name}
              label={t(`posters.palettes.${name}`)}
              color={POSTER_PALETTES[name].tint}
              selected={name === paletteName}
              onPress={() => setPaletteName(name)}
            />
          ))}
        </View>
      </View>
      {isPrivate && <Banner tone="danger" icon="eye-off" message={t('posters.doNotPost')} />}
      {typedName !== undefined && (
        <Labelled label={t('posters.salonName')} hint={t('posters.salonNameHint')}>
          <Input
            aria-label={t('posters.salonName')}
            value={typedName}
            maxLength={TEXT_LIMITS.name}
            enterKeyHint="done"
            onChangeText={setTypedName}
            onBlur={saveSalonName}
          />
        </Labelled>
      )}
      {children}
    </Screen>
  );
}
