import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { isNotForPosting } from '@/rules/portfolio/queries';
import type { PortfolioItem } from '@/types/portfolio';

import { ChipRow } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Tile } from '../common/Tile';
import { Labelled } from '../form/Labelled';
import { Photo } from '../photo/Photo';
import { CornerIcons } from '../portfolio/CornerIcons';

const TILE = 'h-18 w-15 items-center justify-center p-0.5';

function WorkTile({
  item,
  ...tile
}: {
  item: PortfolioItem;
  selected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const isPrivate = useSalon((salon) => isNotForPosting(salon, item));
  const description = [item.caption, date(item.date), isPrivate && t('portfolio.doNotPost.label')];
  return (
    <Tile {...tile} aria-label={description.filter(Boolean).join(', ')} className={TILE}>
      <View className="h-full w-full overflow-hidden rounded-small">
        {item.afterUri && <Photo name={item.afterUri} />}
        <CornerIcons icons={[isPrivate && 'eye-off', tile.selected && 'check']} />
      </View>
    </Tile>
  );
}

interface BackdropPickerProps {
  work: readonly PortfolioItem[];
  /** Undefined for the drawing. */
  value: PortfolioItem | undefined;
  onChange: (item: PortfolioItem | undefined) => void;
}

export function BackdropPicker({ work, value, onChange }: BackdropPickerProps) {
  const { t } = useTranslation();
  const label = t('posters.story.backdrop');
  return (
    <Labelled label={label} hint={work.length === 0 ? t('posters.story.noWork') : undefined}>
      <View role="radiogroup" aria-label={label}>
        <ChipRow>
          <Tile
            aria-label={t('posters.story.drawing')}
            selected={!value}
            className={TILE}
            onPress={() => onChange(undefined)}
          >
            <Icon name="hand-back-right-outline" size={26} color="gold" />
          </Tile>
          {work.map((item) => (
            <WorkTile
              key={item.id}
              item={item}
              selected={item.id === value?.id}
              onPress={() => onChange(item)}
            />
          ))}
        </ChipRow>
      </View>
    </Labelled>
  );
}
