import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSalon } from '@/hooks/useSalon';
import { reportFor } from '@/rules/report/report';
import { progressOf } from '@/rules/workday';
import { shadows } from '@/theme/tokens';
import type { Booking } from '@/types/booking';

import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { NailFan } from './NailFan';

/** A longer amount does not fit beside the fan at the `money` size on a 360 dp screen. */
const MAX_LARGE_AMOUNT_LENGTH = 11;

export function IncomeCard({ bookings }: { bookings: readonly Booking[] }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const income = useSalon((salon) => reportFor(salon, { from: today, to: today }).income);
  const { done, total, stillToEarn } = progressOf(bookings);
  const amount = money(income);
  const isFinished = total > 0 && done === total;

  return (
    <Touchable
      className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5 rounded-hero bg-navy px-4.5 py-4"
      style={shadows.card}
      onPress={() => router.navigate('/reports')}
    >
      <View className="max-w-full grow gap-0.5">
        <Text bold size="label" color="goldFill">
          {t('home.income')}
        </Text>
        <Text
          bold
          size={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'title' : 'money'}
          color="white"
          maxFontSizeMultiplier={1.4}
        >
          {amount}
        </Text>
        {(isFinished || stillToEarn > 0) && (
          <Text size="caption" color="white">
            {isFinished ? t('home.finished') : t('home.toCome', { amount: money(stillToEarn) })}
          </Text>
        )}
      </View>
      <View className="items-center gap-1">
        {!isLargeText && <NailFan done={done} total={total} />}
        {total > 0 && (
          <Text size="caption" color="white">
            {t('home.progress', { done, total })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
