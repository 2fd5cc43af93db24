import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NAIL_TROUBLES, NAILS } from '@/constants/nails';
import { polishesOn, polishKey } from '@/rules/nails/sets';
import type { NailChart } from '@/types/nailChart';
import type { PortfolioItem } from '@/types/portfolio';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Photo } from '../photo/Photo';
import { ColorDot } from './ColorDot';
import { HandsDrawing } from './HandsDrawing';
import { describeCut, describePolish, formatNailNames } from './nailWords';
import { TroubleIcon } from './TroubleIcon';

function Legend({ chart }: { chart: NailChart }) {
  const { t } = useTranslation();
  const polishes = polishesOn(chart.nails).map((polish) => ({
    key: polishKey(polish),
    icon: <ColorDot color={polish.color} size={16} />,
    text: describePolish(t, polish),
  }));
  const troubles = NAIL_TROUBLES.flatMap((trouble) => {
    const names = NAILS.filter((_, index) => chart.nails[index]?.trouble === trouble);
    if (names.length === 0) return [];
    const text = `${formatNailNames(t, names)} · ${t(`nails.troubles.${trouble}`)}`;
    return { key: trouble, icon: <TroubleIcon trouble={trouble} size={16} />, text };
  });
  return [...polishes, ...troubles].map(({ key, icon, text }) => (
    <View key={key} className="flex-row items-center gap-2">
      {icon}
      <Text size="label" className="flex-1">
        {text}
      </Text>
    </View>
  ));
}

interface SetCardProps {
  caption: string;
  chart: NailChart;
  photos?: PortfolioItem;
}

/** A charted set on its hands, beside its photo. It opens the chart. */
export function SetCard({ caption, chart, photos }: SetCardProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      className="overflow-hidden rounded-card border border-line bg-card"
      onPress={() => router.push(`/nail-chart/${chart.bookingId}`)}
    >
      <View className="flex-row justify-center border-b border-line bg-inset">
        <View className="w-[62%] px-2 pt-2">
          <HandsDrawing set={chart} />
        </View>
        {photos?.afterUri && (
          <View className="flex-1 bg-deep">
            <Photo name={photos.afterUri} />
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-2 px-3.5 py-3">
        <View className="flex-1 gap-1">
          <Text size="caption" color="muted">
            {caption}
          </Text>
          <Text bold>{describeCut(t, chart)}</Text>
          <Legend chart={chart} />
        </View>
        <Icon name="chevron-right" />
      </View>
    </Touchable>
  );
}
