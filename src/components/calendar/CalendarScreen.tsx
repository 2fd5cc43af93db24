import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DEFAULT_DURATION_MIN } from '@/constants/limits';
import { useCalendarDay } from '@/hooks/booking/useCalendarDay';
import { useShareFreeTimes } from '@/hooks/booking/useShareFreeTimes';
import { useToday } from '@/hooks/useClock';
import { useTabClearance } from '@/hooks/useLayout';
import { useSalonParts } from '@/hooks/useSalon';
import { durationOf, serviceKeyOf, servicesFor } from '@/rules/booking/services';
import type { Day, LocalTime } from '@/types/primitives';
import { addDays, rangeAround } from '@/utils/days';

import { DayStrip } from '../booking/time/DayStrip';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { TabScreen } from '../layout/Screen';
import { CalendarBar, type CalendarView } from './CalendarBar';
import { CalendarLinks } from './CalendarLinks';
import { DayAgenda } from './DayAgenda';
import { ServiceSelector } from './ServiceSelector';
import { SwipeArea } from './SwipeArea';
import { WeekGrid } from './week/WeekGrid';
import { WeekHeader } from './week/WeekHeader';

const WEEK_HEADER = [1];

export function CalendarScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const share = useShareFreeTimes();
  const paddingBottom = useTabClearance();
  const [day, setDay] = useCalendarDay();
  const [view, setView] = useState<CalendarView>('day');
  const [presetIds, setPresetIds] = useState<string[]>([]);
  const services = servicesFor(useSalonParts('presets'), presetIds);
  const durationMin = durationOf(services) || DEFAULT_DURATION_MIN;
  const isWeek = view === 'week';
  const range = isWeek ? rangeAround(day, 'week') : { from: day, to: day };

  const step = (direction: number) => setDay(addDays(day, direction * (isWeek ? 7 : 1)));
  const book = (start: LocalTime) =>
    router.push({
      pathname: '/booking/new',
      params: { start, presetIds: services.map(serviceKeyOf).join() },
    });
  function openDay(chosen: Day) {
    setDay(chosen);
    setView('day');
  }

  const actions = (
    <>
      {(today < range.from || today > range.to) && (
        <Button
          compact
          variant="tinted"
          tone="neutral"
          label={t('common.today')}
          onPress={() => setDay(today)}
        />
      )}
      <IconButton
        icon="share-variant-outline"
        tone="gold"
        label={t('calendar.share')}
        onPress={() => share(range, durationMin)}
      />
    </>
  );

  return (
    <TabScreen title={t('common.tabs.calendar')} actions={actions} scrolls={false}>
      <CalendarBar view={view} day={day} onView={setView} onStep={step} onJump={setDay} />
      <ScrollView key={view} tabIndex={0} stickyHeaderIndices={isWeek ? WEEK_HEADER : undefined}>
        <View className="gap-1 px-4 pb-1 pt-2">
          {!isWeek && <DayStrip value={day} onChange={setDay} />}
          <ServiceSelector value={presetIds} onChange={setPresetIds} />
        </View>
        <View>{isWeek && <WeekHeader monday={range.from} onOpenDay={openDay} />}</View>
        <SwipeArea onSwipe={step}>
          <View className="gap-4" style={{ paddingBottom }}>
            {isWeek ? (
              <WeekGrid monday={range.from} durationMin={durationMin} onBook={book} />
            ) : (
              <DayAgenda day={day} durationMin={durationMin} onBook={book} />
            )}
            <CalendarLinks day={day} />
          </View>
        </SwipeArea>
      </ScrollView>
    </TabScreen>
  );
}
