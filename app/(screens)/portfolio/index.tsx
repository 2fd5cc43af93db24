import { useLocalSearchParams } from 'expo-router';

import { PortfolioScreen } from '@/components/portfolio/PortfolioScreen';

export default function PortfolioRoute() {
  return <PortfolioScreen {...useLocalSearchParams<{ clientId?: string }>()} />;
}
