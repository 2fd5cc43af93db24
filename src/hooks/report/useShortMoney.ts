import { useTranslation } from 'react-i18next';

import { minorPerMajor } from '@/utils/money';

import { useFormats } from '../useFormats';
import { useSetting } from '../useSalon';

/** For a chart's axis: 1.5M, 150만 or 1,5 tr. Hermes has no compact notation. */
export function useShortMoney(): (minor: number) => string {
  const { t } = useTranslation();
  const { number } = useFormats();
  const currency = useSetting('currency');
  const countsInMyriads = ['ko', 'ja'].includes(useSetting('language'));
  const small = countsInMyriads ? 10_000 : 1000;
  return (minor) => {
    const major = minor / minorPerMajor(currency);
    if (Math.abs(major) < small) return number(major);
    return Math.abs(major) < small ** 2
      ? t('reports.chart.smallUnit', { value: number(major / small) })
      : t('reports.chart.largeUnit', { value: number(major / small ** 2) });
  };
}
