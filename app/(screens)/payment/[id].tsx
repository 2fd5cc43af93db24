import { useLocalSearchParams } from 'expo-router';

import { MissingScreen } from '@/components/layout/MissingScreen';
import { PaymentScreen } from '@/components/payment/PaymentScreen';
import { useRow } from '@/hooks/useSalon';

export default function PaymentRoute() {
  const payment = useRow('payments', useLocalSearchParams<{ id: string }>().id);
  return payment ? <PaymentScreen payment={payment} /> : <MissingScreen />;
}
