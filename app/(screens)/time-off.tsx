import { useLocalSearchParams } from 'expo-router';

import { TimeOffScreen } from '@/components/timeOff/TimeOffScreen';
import { daySchema } from '@/types/primitives';

export default function TimeOffRoute() {
  return <TimeOffScreen day={daySchema.safeParse(useLocalSearchParams().day).data} />;
}
