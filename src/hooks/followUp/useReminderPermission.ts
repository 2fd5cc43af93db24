import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { ReminderPermission } from '@/services/reminders';
import { askReminderPermission, readReminderPermission } from '@/store/reminderPermission';

import { useFeedback } from '../useFeedback';
import { useAppDispatch } from '../useStore';

/** Read again whenever she comes back, as she does from the system's settings. */
export function useReminderPermission() {
  const dispatch = useAppDispatch();
  const { showFault } = useFeedback();
  const [permission, setPermission] = useState<ReminderPermission>();

  useFocusEffect(
    useCallback(() => {
      const read = () => void dispatch(readReminderPermission()).then(setPermission, showFault);
      read();
      const subscription = AppState.addEventListener('change', read);
      return () => subscription.remove();
    }, [dispatch, showFault]),
  );

  return { permission, ask: () => dispatch(askReminderPermission()).then(setPermission) };
}
