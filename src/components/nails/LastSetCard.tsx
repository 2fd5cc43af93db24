import { View } from 'react-native';

import { useNailHistory } from '@/hooks/nails/useNailHistory';

import { LastSetRow } from './LastSetRow';
import { RecurringTroubleNotes } from './RecurringTroubleNotes';

/** What to know of a client's nails as she walks in. Nothing, until she has a chart or a photo. */
export function LastSetCard({ clientId }: { clientId: string }) {
  const { lastSet, recurring } = useNailHistory(clientId);
  if (!lastSet) return null;
  return (
    <View className="gap-2">
      <LastSetRow lastSet={lastSet} />
      <RecurringTroubleNotes troubles={recurring} />
    </View>
  );
}
