import { useLocalSearchParams } from 'expo-router';

import { ViewerScreen } from '@/components/portfolio/viewer/ViewerScreen';

export default function ViewerRoute() {
  return <ViewerScreen {...useLocalSearchParams<{ id: string; clientId?: string }>()} />;
}
