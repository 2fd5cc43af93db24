import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { NAILS } from '@/constants/nails';
import { useFormats } from '@/hooks/useFormats';
import type { StoryDay } from '@/rules/portfolio/storyOpenings';

import { HandsDrawing } from '../nails/HandsDrawing';
import { usePoster } from './posterContext';
import { PosterPhoto } from './PosterPhoto';
import { Headline, PosterText, sizeToFit } from './PosterText';
import { units } from './posterUnits';
import { Sparkles } from './Sparkles';

const TEXT_WIDTH = 288;
const TIMES_WIDTH = 236;

/** Story viewers draw their controls over this many units at the top and the bottom. */
const SAFE_MARGIN = 64;

/** How far the photo extends behind the panel. */
const PHOTO_OVERLAP = 130;

/** Alpha channels to append to a hex colour. */
const ALPHA = { panel: 'F0', divider: '55', transparent: '00' };

function OpeningsTable({ days }: { days: readonly StoryDay[] }) {
  const { palette } = usePoster();
  const { weekdayDate, time } = useFormats();
  const rows = days.map(({ day, spans }) => {
    const ranges = spans.map(({ start, end }) => `${time(start)}–${time(end)}`);
    const lines = [ranges.slice(0, 2), ranges.slice(2)].map((pair) => pair.join(' · '));
    return { day, lines: lines.filter(Boolean) };
  });
  const size = Math.min(
    ...rows.flatMap(({ lines }) => lines.map((line) => sizeToFit(line, TIMES_WIDTH, 12))),
  );
  const rule = { borderTopWidth: units(2 / 3), borderColor: palette.accent + ALPHA.divider };
  return rows.map(({ day, lines }) => (
    <View key={day} className="flex-row items-center" style={[rule, { paddingVertical: units(4) }]}>
      <PosterText bold size={11.5}>
        {weekdayDate(day)}
      </PosterText>
      <PosterText size={size} style={{ flex: 1, textAlign: 'right' }}>
        {lines.join('\n')}
      </PosterText>
    </View>
  ));
}

/** In place of a photo: the chart's hands, painted to match, rising from behind the panel. */
function DrawnHands() {
  const { palette } = usePoster();
  const nails = NAILS.map(() => ({ color: palette.accent }));
  return (
    <View
      className="shrink overflow-hidden"
      style={{ marginTop: units(SAFE_MARGIN), paddingHorizontal: units(36) }}
    >
      <Sparkles left={164} top={24} size={32} />
      <HandsDrawing set={{ shape: 'almond', length: 'long', nails }} />
    </View>
  );
}

/** Fills the space above the panel, so that a long week does not cover the middle of the photo. */
function Backdrop({ photoName }: { photoName: string }) {
  const { tint } = usePoster().palette;
  return (
    <View className="flex-1 justify-end" style={{ marginBottom: -units(PHOTO_OVERLAP) }}>
      <PosterPhoto key={photoName} name={photoName} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[tint + ALPHA.transparent, tint]}
        locations={[0, 0.95]}
        style={{ height: units(PHOTO_OVERLAP) }}
      />
    </View>
  );
}

interface StoryArtProps {
  photoName?: string;
  title: string;
  days: readonly StoryDay[];
  line: string;
}

/** 360 by 640 units. */
export function StoryArt({ photoName, title, days, line }: StoryArtProps) {
  const { palette, salonName } = usePoster();
  const panel = {
    marginHorizontal: units(20),
    padding: units(16),
    paddingTop: units(10),
    borderRadius: units(20),
    backgroundColor: palette.ground + ALPHA.panel,
  };
  const pill = {
    marginTop: units(8),
    paddingVertical: units(5),
    paddingHorizontal: units(16),
    borderRadius: units(14),
    backgroundColor: palette.ink,
  };
  return (
    <View
      className="flex-1 justify-center"
      style={{ paddingBottom: units(SAFE_MARGIN), backgroundColor: palette.tint }}
    >
      {photoName ? <Backdrop photoName={photoName} /> : <DrawnHands />}
      <View style={panel}>
        <View style={{ paddingBottom: units(8) }}>
          <Headline size={30} width={TEXT_WIDTH}>
            {salonName || title}
          </Headline>
          {!!salonName && (
            <PosterText bold size={13}>
              {title}
            </PosterText>
          )}
        </View>
        <OpeningsTable days={days} />
        {!!line && (
          <View className="self-center" style={pill}>
            <PosterText
              bold
              size={sizeToFit(line, TEXT_WIDTH * 1.6, 11)}
              color="ground"
              numberOfLines={2}
            >
              {line}
            </PosterText>
          </View>
        )}
      </View>
    </View>
  );
}
