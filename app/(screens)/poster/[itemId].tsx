import { useLocalSearchParams } from 'expo-router';

import { CardScreen } from '@/components/poster/CardScreen';

export default function CardRoute() {
  return <CardScreen {...useLocalSearchParams<{ itemId: string }>()} />;
}
