import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { keepRemindersScheduled, remindersWanted } from '@/store/reminderSchedule';

import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';

export function useDailyReminder(): void {
  const { reminders } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const stop = dispatch(keepRemindersScheduled());
    const subscription = AppState.addEventListener('change', (state) => {
      dispatch(remindersWanted({ isLeaving: state !== 'active' }));
    });
    return () => {
      stop();
      subscription.remove();
    };
  }, [dispatch]);

  useEffect(() => reminders.onTapped(() => router.navigate('/follow-ups')), [reminders]);
}
