import { View } from 'react-native';

import { useNailHistory } from '@/hooks/nails/useNailHistory';
import type { Booking } from '@/types/booking';

import { LastSetRow } from './LastSetRow';
import { RecurringTroubleNotes } from './RecurringTroubleNotes';

/** Shows the last set and any recurring trouble from the visits that precede `before`. */
export function LastSetCard({ clientId, before }: { clientId: string; before: Booking }) {
  const { lastSet, recurring } = useNailHistory(clientId, before);
  if (!lastSet) return null;
  return (
    <View className="gap-2">
      <LastSetRow lastSet={lastSet} />
      <RecurringTroubleNotes troubles={recurring} />
    </View>
  );
}
