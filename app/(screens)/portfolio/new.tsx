import { useLocalSearchParams } from 'expo-router';

import { NewPhotosScreen } from '@/components/portfolio/PortfolioFormScreen';

export default function NewPhotosRoute() {
  return <NewPhotosScreen {...useLocalSearchParams<{ clientId?: string; bookingId?: string }>()} />;
}
