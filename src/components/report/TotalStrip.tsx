import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tone } from '@/theme/palette';

import { Text } from '../common/Text';
import { WASH } from '../common/tones';

interface TotalStripProps {
  value: string;
  entryCount?: number;
  tone: Tone;
}

/** The total above a list. */
export function TotalStrip({ value, entryCount, tone }: TotalStripProps) {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-between gap-x-3 rounded-row border p-3.5',
        WASH[tone],
      )}
    >
      <View>
        <Text bold size="label">
          {t('common.total')}
        </Text>
        {entryCount !== undefined && (
          <Text size="caption" color="muted">
            {t('reports.entries.count', { count: entryCount })}
          </Text>
        )}
      </View>
      <Text bold size="money" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}
