import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppearance } from '@/hooks/useAppearance';
import { useFormats } from '@/hooks/useFormats';
import { useRow, useSalon } from '@/hooks/useSalon';
import { coverOf, isNotForPosting } from '@/rules/portfolio/queries';
import type { PortfolioItem } from '@/types/portfolio';

import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Photo } from '../photo/Photo';
import { CornerIcons } from './CornerIcons';

const LABEL_PADDING = { paddingHorizontal: 6, paddingTop: 20, paddingBottom: 4 };

interface PortfolioTileProps {
  item: PortfolioItem;
  /** Selects the label at the bottom of the tile. */
  shows: 'client' | 'date' | 'caption';
}

/** Unless `shows` is `client`, the tile opens a viewer that is limited to the item's client. */
const PortfolioTile = memo(function PortfolioTile({ item, shows }: PortfolioTileProps) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { date, shortDate } = useFormats();
  const client = useRow('clients', item.clientId);
  const isPrivate = useSalon((salon) => isNotForPosting(salon, item));
  const isPair = !!(item.beforeUri && item.afterUri);
  const { id, caption } = item;
  const label = { client: client?.name ?? caption, date: shortDate(item.date), caption }[shows];
  const kind = t(
    isPair ? 'portfolio.pair' : `portfolio.sides.${item.afterUri ? 'after' : 'before'}`,
  );
  const description = [
    kind,
    client?.name,
    caption,
    date(item.date),
    isPrivate && t('portfolio.doNotPost.label'),
  ];
  const filter = client && shows !== 'client' ? `?clientId=${client.id}` : '';
  const cover = coverOf(item);
  return (
    <Touchable
      aria-label={description.filter(Boolean).join(', ')}
      className="aspect-square w-full justify-end overflow-hidden rounded-small bg-line"
      onPress={() => router.push(`/portfolio/${id}${filter}`)}
    >
      {cover && <Photo name={cover} />}
      <CornerIcons icons={[isPrivate && 'eye-off', isPair && 'image-multiple']} />
      {!!label && (
        <LinearGradient
          colors={['transparent', colors.photoScrim]}
          locations={[0, 0.6]}
          style={LABEL_PADDING}
        >
          <Text size="caption" color="white" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </LinearGradient>
      )}
    </Touchable>
  );
});

/** Three to a line. */
export function PortfolioTiles({
  items,
  shows,
}: { items: readonly PortfolioItem[] } & Pick<PortfolioTileProps, 'shows'>) {
  return (
    <View className="flex-row flex-wrap">
      {items.map((item) => (
        <View key={item.id} className="w-[33.33%] p-px">
          <PortfolioTile item={item} shows={shows} />
        </View>
      ))}
    </View>
  );
}
