import { useLocalSearchParams } from 'expo-router';

import { ExpensesScreen } from '@/components/expense/ExpensesScreen';
import { daySchema } from '@/types/primitives';

export default function ExpensesRoute() {
  return <ExpensesScreen day={daySchema.safeParse(useLocalSearchParams().day).data} />;
}
