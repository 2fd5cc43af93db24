import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import { fullnessOf } from '@/rules/report/fullness';
import { hourlyEarnings } from '@/rules/report/hourly';
import type { Period } from '@/rules/report/periods';

import { AmountRow } from '../common/AmountRow';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { openFigure } from './openFigure';
import { ShareRow } from './ShareRow';

export function HourlySection({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { duration, money } = useFormats();
  const salon = useSalonParts('payments', 'presets');
  const earnings = useMemo(() => hourlyEarnings(salon, period), [salon, period]);
  if (!earnings) return null;

  const { services, average, weakest } = earnings;
  const bestRate = Math.max(1, ...services.map(({ rate }) => rate));
  return (
    <Section title={t('reports.hourly.title')}>
      <Card className="gap-2">
        <AmountRow tone="earnings" label={t('reports.hourly.average')} amount={average} />
        <View>
          {services.map(({ presetId, name, rate, income, minutes }) => (
            <ShareRow
              key={presetId}
              label={name}
              value={t('reports.hourly.rate', { amount: money(rate) })}
              detail={t('reports.hourly.detail', {
                amount: money(income),
                duration: duration(minutes),
              })}
              fraction={rate / bestRate}
              onPress={() => openFigure(period, { figure: 'income', presetId })}
            />
          ))}
        </View>
        {weakest && (
          <Banner
            tone="gold"
            icon="lightbulb-on-outline"
            title={t('reports.hourly.weakest', { service: weakest.name })}
            message={t('reports.hourly.advice', {
              current: money(weakest.averagePrice),
              price: money(weakest.matchingPrice),
            })}
          />
        )}
      </Card>
    </Section>
  );
}

export function FullnessCard({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { duration, percent } = useFormats();
  const today = useToday();
  const salon = useSalonParts('settings', 'timeOff', 'bookings');
  const fullness = useMemo(() => fullnessOf(salon, period, today), [salon, period, today]);
  if (!fullness?.bookedMin) return null;

  const { bookedMin, openMin } = fullness;
  return (
    <Card className="py-2">
      <ShareRow
        label={t('reports.hourly.fullness')}
        value={percent((bookedMin / openMin) * 100)}
        detail={t('reports.hourly.booked', {
          booked: duration(bookedMin),
          open: duration(openMin),
        })}
        fraction={bookedMin / openMin}
      />
    </Card>
  );
}
