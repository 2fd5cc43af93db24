import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SidePhoto } from '@/rules/portfolio/queries';
import type { PhotoSide } from '@/types/portfolio';

import { usePoster } from './posterContext';
import { PosterPhoto } from './PosterPhoto';
import { Headline, PosterText, sizeToFit } from './PosterText';
import { placed, units } from './posterUnits';
import { Sparkles } from './Sparkles';

export const CARD_LAYOUTS = ['arch', 'split', 'inset'] as const;
export type CardLayout = (typeof CARD_LAYOUTS)[number];

interface Frame {
  box: [left: number, top: number, width: number, height: number];
  /** Of the upper corners, then the lower. */
  radii: [number, number];
  /** Lies over the other photo, and needs a margin to stand apart from it. */
  hasMat?: boolean;
}

const FRAMES: Record<CardLayout, Record<PhotoSide | 'alone', Frame>> = {
  arch: {
    after: { box: [112, 22, 226, 310], radii: [113, 10] },
    before: { box: [22, 178, 122, 168], radii: [61, 8], hasMat: true },
    alone: { box: [50, 22, 260, 332], radii: [130, 10] },
  },
  split: {
    before: { box: [14, 14, 163, 332], radii: [10, 10] },
    after: { box: [183, 14, 163, 332], radii: [10, 10] },
    alone: { box: [14, 14, 332, 344], radii: [10, 10] },
  },
  inset: {
    after: { box: [0, 0, 360, 350], radii: [0, 0] },
    before: { box: [16, 196, 102, 130], radii: [8, 8], hasMat: true },
    alone: { box: [0, 0, 360, 360], radii: [0, 0] },
  },
};

const MAT = 4;
const TAG_HEIGHT = 22;
const TEXT_WIDTH = 316;

const outlineOf = (
  { box: [left, top, width, height], radii: [upper, lower] }: Frame,
  spread = 0,
) => ({
  ...placed(left - spread, top - spread, width + spread * 2, height + spread * 2),
  borderTopLeftRadius: units(upper + spread),
  borderTopRightRadius: units(upper + spread),
  borderBottomLeftRadius: units(lower + spread),
  borderBottomRightRadius: units(lower + spread),
});

function SideTag({ side, frame }: { side: PhotoSide; frame: Frame }) {
  const { t } = useTranslation();
  const { palette } = usePoster();
  const [left, top, width, height] = frame.box;
  const isAfter = side === 'after';
  return (
    <View
      className="items-center"
      style={placed(left, top + height - TAG_HEIGHT / 2, width, TAG_HEIGHT)}
    >
      <View
        className="flex-1 justify-center rounded-full"
        style={{
          paddingHorizontal: units(14),
          backgroundColor: isAfter ? palette.ink : palette.tint,
        }}
      >
        <PosterText bold size={11} color={isAfter ? 'ground' : 'ink'}>
          {t(`portfolio.sides.${side}`)}
        </PosterText>
      </View>
    </View>
  );
}

interface CardArtProps {
  /** Before and after, or one alone. */
  photos: readonly SidePhoto[];
  layout: CardLayout;
  line: string;
}

/** 360 by 450 units. */
export function CardArt({ photos, layout, line }: CardArtProps) {
  const { t } = useTranslation();
  const { palette, salonName } = usePoster();
  const isPair = photos.length > 1;
  // The before photo is drawn last, as it may lie over the other.
  const framed = photos
    .map((photo) => ({ ...photo, frame: FRAMES[layout][isPair ? photo.side : 'alone'] }))
    .reverse();
  const hairline = { borderWidth: units(0.75), borderColor: palette.accent };
  return (
    <>
      {layout === 'arch' && (
        <>
          <View
            className="rounded-full"
            style={[placed(-70, 60, 250, 250), { backgroundColor: palette.tint }]}
          />
          <View style={[outlineOf(FRAMES.arch[isPair ? 'after' : 'alone'], 6), hairline]} />
          <Sparkles left={isPair ? 48 : 26} top={isPair ? 46 : 26} size={36} />
        </>
      )}
      {framed.map(({ side, name, frame }) => (
        <Fragment key={side}>
          {frame.hasMat && (
            <View style={[outlineOf(frame, MAT), { backgroundColor: palette.ground }]} />
          )}
          <PosterPhoto name={name} style={outlineOf(frame)} />
          {isPair && <SideTag side={side} frame={frame} />}
        </Fragment>
      ))}
      <View className="items-center justify-center" style={placed(22, 361, TEXT_WIDTH, 83)}>
        <Headline size={32} width={TEXT_WIDTH}>
          {salonName || t(isPair ? 'portfolio.pair' : 'posters.card.freshSet')}
        </Headline>
        {!!line && (
          <PosterText size={sizeToFit(line, TEXT_WIDTH * 1.8, 11.5)} numberOfLines={2}>
            {line}
          </PosterText>
        )}
      </View>
    </>
  );
}
