import { useLocalSearchParams } from 'expo-router';

import { EditExpenseScreen } from '@/components/expense/ExpenseForm';

export default function ExpenseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditExpenseScreen key={id} id={id} />;
}
