import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import type { LastSet } from '@/rules/nails/history';
import { polishesOn } from '@/rules/nails/sets';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Photo } from '../photo/Photo';
import { NailStrip } from './NailStrip';
import { describeCut, describePolish } from './nailWords';

export function LastSetRow({ lastSet: { date, chart, photos } }: { lastSet: LastSet }) {
  const { t } = useTranslation();
  const { day } = useScheduleText();
  const polishes = polishesOn(chart?.nails ?? []).map(
    (each) => each.code ?? describePolish(t, each),
  );
  const detail = chart ? describeCut(t, chart) : photos?.caption;
  const href = chart
    ? `/nail-chart/${chart.bookingId}`
    : `/portfolio/${photos?.id}?clientId=${photos?.clientId}`;
  return (
    <Touchable
      className="flex-row items-center gap-2.5 rounded-row border border-line bg-inset p-2.5"
      onPress={() => router.push(href)}
    >
      {photos?.afterUri && (
        <View className="h-22 w-18 overflow-hidden rounded-small bg-deep">
          <Photo name={photos.afterUri} />
        </View>
      )}
      <View className="flex-1 gap-1">
        <Text size="caption" color="muted">
          {t('nails.lastSet', { date: day(date) })}
        </Text>
        {chart && <NailStrip set={chart} />}
        <View>
          {!!detail && (
            <Text bold size="caption">
              {detail}
            </Text>
          )}
          {polishes.length > 0 && (
            <Text size="caption" numberOfLines={2}>
              {polishes.join(' · ')}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
