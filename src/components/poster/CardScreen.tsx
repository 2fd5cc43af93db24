import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRow } from '@/hooks/useSalon';
import { sidesOf } from '@/rules/portfolio/queries';

import { Chip, ChipWrap } from '../common/Chip';
import { Segments } from '../common/Segments';
import { MissingScreen } from '../layout/MissingScreen';
import { CARD_LAYOUTS, CardArt, type CardLayout } from './CardArt';
import { LineField, MAX_LINE_LENGTH } from './LineField';
import { PosterStudio } from './PosterStudio';
import { CARD_PIXELS } from './posterUnits';

export function CardScreen({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const item = useRow('portfolio', itemId);
  const client = useRow('clients', item?.clientId);
  const [layout, setLayout] = useState<CardLayout>('arch');
  // Not even the caption is shown unasked: it is a private note, and may name the client.
  const [line, setLine] = useState('');
  if (!item) return <MissingScreen />;

  const photos = sidesOf(item);
  const withAdded = (words: string) => [line.trim(), words].filter(Boolean).join(' · ');
  const offers = [...new Set([item.caption, client?.name ?? ''])].filter(
    (words) => !line.includes(words) && withAdded(words).length <= MAX_LINE_LENGTH,
  );

  return (
    <PosterStudio
      title={t('posters.card.title')}
      pixels={CARD_PIXELS}
      fileName={`nails-${item.date}-post`}
      item={item}
      photoNames={photos.map(({ name }) => name)}
      art={<CardArt photos={photos} layout={layout} line={line.trim()} />}
      words={[line]}
    >
      <Segments
        label={t('posters.card.layout')}
        options={CARD_LAYOUTS.map((value) => ({
          value,
          label: t(`posters.card.layouts.${value}`),
        }))}
        value={layout}
        onChange={setLayout}
      />
      <LineField value={line} hint={client && t('posters.card.noName')} onChange={setLine}>
        <ChipWrap>
          {offers.map((words) => (
            <Chip
              key={words}
              role="button"
              icon="plus"
              label={words}
              aria-label={`${t('common.add')}: ${words}`}
              onPress={() => setLine(withAdded(words))}
            />
          ))}
        </ChipWrap>
      </LineField>
    </PosterStudio>
  );
}
