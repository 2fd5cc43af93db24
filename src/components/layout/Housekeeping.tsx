import { useAnalytics } from '@/hooks/backup/useAnalytics';
import { useDailyCopy } from '@/hooks/backup/useDailyCopy';
import { useRepeatingExpenses } from '@/hooks/expense/useRepeatingExpenses';
import { useDailyReminder } from '@/hooks/followUp/useDailyReminder';
import { useInterruptedPhoto } from '@/hooks/photo/useInterruptedPhoto';
import { useIndexWarmUp } from '@/hooks/useIndexWarmUp';

/** The work that goes on behind every screen while a salon is open. */
export function Housekeeping() {
  useRepeatingExpenses();
  useDailyReminder();
  useDailyCopy();
  useInterruptedPhoto();
  useAnalytics();
  useIndexWarmUp();
  return null;
}
