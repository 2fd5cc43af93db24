import { useLocalSearchParams } from 'expo-router';

import { ExpenseForm } from '@/components/expense/ExpenseForm';
import { daySchema } from '@/types/primitives';

export default function NewExpenseRoute() {
  return <ExpenseForm day={daySchema.safeParse(useLocalSearchParams().day).data} />;
}
