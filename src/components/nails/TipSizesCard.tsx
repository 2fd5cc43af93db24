import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FINGERS, HANDS } from '@/constants/nails';
import type { Client } from '@/types/client';

import { ListRow, RowGroup } from '../common/Rows';
import { TipSizesSheet } from './TipSizesSheet';

const NOT_MEASURED = '–';

export function TipSizesCard({ client }: { client: Client }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const sizes = client.tipSizes?.map((size) => size || NOT_MEASURED);
  const lines =
    sizes &&
    HANDS.map((hand, at) => {
      const own = sizes.slice(at * FINGERS.length, (at + 1) * FINGERS.length);
      return `${t(`nails.hands.${hand}`)}: ${own.join(' · ')}`;
    });
  return (
    <>
      <RowGroup>
        <ListRow
          icon="ruler"
          title={t(lines ? 'nails.tips.fromThumb' : 'nails.tips.title')}
          detail={lines?.join('\n') ?? t('nails.tips.none')}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && <TipSizesSheet client={client} onClose={() => setIsEditing(false)} />}
    </>
  );
}
