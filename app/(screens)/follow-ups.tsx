import { useLocalSearchParams } from 'expo-router';

import { FollowUpsScreen } from '@/components/followUp/FollowUpsScreen';

export default function FollowUpsRoute() {
  const { show } = useLocalSearchParams<{ show?: string }>();
  return <FollowUpsScreen show={show} />;
}
