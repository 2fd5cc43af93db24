import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../common/Text';
import { WASH } from '../common/tones';

/** Heads a list with how many entries it has and what they come to. */
export function TotalStrip({ count, children }: { count: number; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-between gap-x-3 rounded-card border p-3.5',
        WASH.earnings,
      )}
    >
      <View>
        <Text bold size="label">
          {t('common.total')}
        </Text>
        <Text size="caption" color="muted">
          {t('reports.entries.count', { count })}
        </Text>
      </View>
      {children}
    </View>
  );
}
