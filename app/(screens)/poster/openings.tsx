import { useLocalSearchParams } from 'expo-router';

import { StoryScreen } from '@/components/poster/StoryScreen';

export default function StoryRoute() {
  return <StoryScreen {...useLocalSearchParams<{ day?: string }>()} />;
}
