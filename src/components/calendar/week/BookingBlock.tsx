import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppearance } from '@/hooks/useAppearance';
import { useClientName } from '@/hooks/useClientName';
import { useFormats } from '@/hooks/useFormats';
import { spanOf } from '@/rules/booking/diary';
import type { Booking } from '@/types/booking';
import type { Day } from '@/types/primitives';
import { dayOf } from '@/utils/days';

import { statusLookOf } from '../../booking/statusLook';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { WASH } from '../../common/tones';
import { Touchable } from '../../common/Touchable';
import { SMALL_TEXT } from './geometry';

const LINE_HEIGHT = 18;
const VERTICAL_PADDING = 4;

/** Kana, kanji and hangul, which can wrap between any two characters. */
const CJK_CHARACTER = /[\u3040-\u9FFF\uAC00-\uD7AF]/;

/** One word per line, because a column is too narrow to wrap without splitting words. */
function formatNameLines(name: string, lineCount: number, locale: string): string {
  const words = name.split(/\s+/);
  // Vietnamese names end with the given name, and a few family names cover most people.
  const visibleWords = locale.startsWith('vi')
    ? words.slice(-lineCount)
    : words.slice(0, lineCount);
  return visibleWords.join('\n');
}

interface BookingBlockProps {
  booking: Booking;
  top: number;
  height: number;
  today: Day;
}

export const BookingBlock = memo(function BookingBlock(props: BookingBlockProps) {
  const { booking, top, height, today } = props;
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { locale, weekdayDate, timeRange } = useFormats();
  const name = useClientName(booking.clientId);
  const { tone, icon, labelKey } = statusLookOf(booking, today);
  const { start, end } = spanOf(booking);
  const hasIcon = labelKey !== 'booking.status.booked';
  const isCjkName = CJK_CHARACTER.test(name);
  const lineCount = Math.floor((height - VERTICAL_PADDING) / LINE_HEIGHT);
  const nameLineCount = Math.max(1, hasIcon ? lineCount - 1 : lineCount);
  const timeText = `${weekdayDate(dayOf(booking.start))} ${timeRange(start, end)}`;
  return (
    <Touchable
      aria-label={`${name}, ${timeText}, ${t(labelKey)}`}
      className={clsx(
        'absolute inset-x-0 overflow-hidden rounded-bar border border-l-2 pl-0.5',
        lineCount < 2 ? 'flex-row items-center' : 'pt-0.5',
        WASH[tone],
      )}
      style={{ top, height: height - 1, borderLeftColor: colors[`${tone}Fill`] }}
      onPress={() => router.push(`/booking/${booking.id}`)}
    >
      {hasIcon && <Icon name={icon} size={12} color={tone} />}
      <Text
        {...SMALL_TEXT}
        color={tone}
        numberOfLines={isCjkName ? nameLineCount : undefined}
        // Other scripts get more width than the block, so a long word is clipped, not split.
        className={isCjkName ? 'shrink' : 'w-40 shrink-0'}
      >
        {formatNameLines(name, nameLineCount, locale)}
      </Text>
    </Touchable>
  );
});
