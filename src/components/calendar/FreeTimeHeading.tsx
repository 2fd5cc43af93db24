import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Span } from '@/rules/slots';
import type { Day } from '@/types/primitives';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { GapSheet } from '../gap/GapSheet';

interface FreeTimeHeadingProps extends Span {
  day: Day;
  /** False when the range is too short for a slot, although a shorter service may still fit. */
  hasSlots: boolean;
  canFill: boolean;
  onBook: (startMinute: number) => void;
}

export const FreeTimeHeading = memo(function FreeTimeHeading(props: FreeTimeHeadingProps) {
  const { day, start, end, hasSlots, canFill, onBook } = props;
  const { t } = useTranslation();
  const { time, timeRange, duration } = useFormats();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fillAction = {
    icon: 'account-search-outline',
    label: t('calendar.fillGap'),
    onPress: () => setIsSheetOpen(true),
  } as const;
  return (
    <View className="min-h-11 flex-row items-center gap-1">
      <View className="flex-1">
        <Text bold size="label" color={canFill ? 'success' : 'muted'}>
          {t('calendar.freeFor', { duration: duration(end - start) })}
        </Text>
        <Text size="caption" color="muted">
          {timeRange(start, end)}
        </Text>
      </View>
      {canFill &&
        (isLargeText ? (
          <IconButton {...fillAction} tone="gold" />
        ) : (
          <Button {...fillAction} compact variant="quiet" className="max-w-[50%]" />
        ))}
      {!hasSlots && (
        <IconButton
          icon="plus"
          tone={canFill ? 'success' : 'neutral'}
          className="border"
          label={t('calendar.bookAt', { time: time(start) })}
          onPress={() => onBook(start)}
        />
      )}
      {isSheetOpen && (
        <GapSheet day={day} span={{ start, end }} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
});
