import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NAIL_TROUBLES } from '@/constants/nails';
import type { Nail, NailTrouble } from '@/types/nailChart';

import { Banner } from '../common/Banner';
import { OptionTile } from '../common/Tile';
import { TroubleIcon } from './TroubleIcon';

interface TroublePanelProps {
  /** The nails that she has tapped. */
  nails: readonly Nail[];
  onMark: (trouble: NailTrouble | undefined) => void;
}

export function TroublePanel({ nails, onMark }: TroublePanelProps) {
  const { t } = useTranslation();
  const hasNails = nails.length > 0;
  return (
    <>
      {!hasNails && <Banner tone="info" icon="gesture-tap" message={t('nails.tapTroubled')} />}
      <View role="radiogroup" aria-label={t('nails.tools.trouble')} className="gap-2">
        {[...NAIL_TROUBLES, undefined].map((trouble) => {
          const title = trouble ? t(`nails.troubles.${trouble}`) : t('nails.sound');
          return (
            <OptionTile
              key={title}
              title={title}
              aria-label={title}
              disabled={!hasNails}
              selected={hasNails && nails.every((nail) => nail.trouble === trouble)}
              trailing={trouble && <TroubleIcon trouble={trouble} size={24} />}
              onPress={() => onMark(trouble)}
            />
          );
        })}
      </View>
    </>
  );
}
