import { useLocalSearchParams } from 'expo-router';

import { MissingScreen } from '@/components/layout/MissingScreen';
import { WalletScreen } from '@/components/ledger/WalletScreen';
import { useRow } from '@/hooks/useSalon';

export default function WalletRoute() {
  const client = useRow('clients', useLocalSearchParams<{ clientId: string }>().clientId);
  return client ? <WalletScreen client={client} /> : <MissingScreen />;
}
