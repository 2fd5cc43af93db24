import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { DEFAULT_DURATION_MIN } from '@/constants/limits';
import { useCalendarDay, useLinkedCalendarDay } from '@/hooks/booking/useCalendarDay';
import { useShareFreeTimes } from '@/hooks/booking/useShareFreeTimes';
import { useStableCallback } from '@/hooks/booking/useStableCallback';
import { useTabClearance } from '@/hooks/useLayout';
import { useSalonParts } from '@/hooks/useSalon';
import { durationOf, serviceKeyOf, servicesFor } from '@/rules/booking/services';
import type { Day, LocalTime } from '@/types/primitives';
import { addDays, daysIn, rangeAround } from '@/utils/days';

import { DayStrip } from '../booking/time/DayStrip';
import { IconButton } from '../common/IconButton';
import { TabScreen } from '../layout/Screen';
import { CalendarBar } from './CalendarBar';
import { type CalendarLinkPath, CalendarLinks } from './CalendarLinks';
import { DayAgenda } from './DayAgenda';
import { ServiceSelector } from './ServiceSelector';
import { SwipeArea } from './SwipeArea';
import { type CalendarView, ViewToggle } from './ViewToggle';
import { WeekGrid } from './week/WeekGrid';
import { WeekHeader } from './week/WeekHeader';

const WEEK_HEADER_INDICES = [1];

/** Above this font scale the view toggle does not fit beside the title and gets its own row. */
const MAX_HEADER_TOGGLE_FONT_SCALE = 1.1;

export function CalendarScreen() {
  const { t } = useTranslation();
  const shareFreeTimes = useShareFreeTimes();
  const paddingBottom = useTabClearance();
  const isToggleInHeader = useWindowDimensions().fontScale <= MAX_HEADER_TOGGLE_FONT_SCALE;
  const scrollRef = useRef<ScrollView>(null);
  const { day, selectDay } = useCalendarDay();
  useLinkedCalendarDay();
  const [view, setView] = useState<CalendarView>('day');
  const [presetIds, setPresetIds] = useState<string[]>([]);
  const services = servicesFor(useSalonParts('presets'), presetIds);
  const durationMin = durationOf(services) || DEFAULT_DURATION_MIN;
  const isWeek = view === 'week';
  const range = isWeek ? rangeAround(day, 'week') : { from: day, to: day };
  const days = daysIn(range);

  const stepRange = useStableCallback((direction: number) =>
    selectDay(addDays(day, direction * days.length)),
  );
  const openBookingForm = useStableCallback((start: LocalTime) =>
    router.push({
      pathname: '/booking/new',
      params: { start, presetIds: services.map(serviceKeyOf).join() },
    }),
  );
  const openLink = useStableCallback((pathname: CalendarLinkPath) =>
    router.push({ pathname, params: { day } }),
  );
  function openDay(selectedDay: Day) {
    selectDay(selectedDay);
    setView('day');
  }

  // A scroll offset is a time of day only in the week grid. In the agenda it would hide bookings.
  useEffect(() => {
    if (!isWeek) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [day, isWeek]);

  const viewToggle = <ViewToggle value={view} onChange={setView} />;
  const actions = (
    <>
      {isToggleInHeader && <View className="w-40">{viewToggle}</View>}
      <IconButton
        icon="share-variant-outline"
        tone="gold"
        className="self-center"
        label={t('calendar.share')}
        onPress={() => shareFreeTimes(range, durationMin)}
      />
    </>
  );

  return (
    <TabScreen title={t('common.tabs.calendar')} actions={actions} scrolls={false}>
      {!isToggleInHeader && <View className="px-4 pt-3">{viewToggle}</View>}
      <CalendarBar view={view} day={day} range={range} onStep={stepRange} onJump={selectDay} />
      <ScrollView
        key={view}
        ref={scrollRef}
        tabIndex={0}
        stickyHeaderIndices={isWeek ? WEEK_HEADER_INDICES : undefined}
      >
        <View className="gap-1 px-4 pb-1 pt-2">
          {!isWeek && <DayStrip value={day} onChange={selectDay} />}
          <ServiceSelector value={presetIds} onChange={setPresetIds} />
        </View>
        <View>{isWeek && <WeekHeader days={days} onOpenDay={openDay} />}</View>
        <SwipeArea onSwipe={stepRange}>
          <View className="gap-4" style={{ paddingBottom }}>
            {isWeek ? (
              <WeekGrid days={days} durationMin={durationMin} onBook={openBookingForm} />
            ) : (
              <DayAgenda day={day} durationMin={durationMin} onBook={openBookingForm} />
            )}
            <CalendarLinks onOpen={openLink} />
          </View>
        </SwipeArea>
      </ScrollView>
    </TabScreen>
  );
}
