import { useLocalSearchParams } from 'expo-router';

import { EditPhotosScreen } from '@/components/portfolio/PortfolioFormScreen';

export default function EditPhotosRoute() {
  return <EditPhotosScreen {...useLocalSearchParams<{ id: string; pick?: string }>()} />;
}
