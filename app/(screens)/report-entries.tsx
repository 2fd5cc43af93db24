import { useLocalSearchParams } from 'expo-router';

import { EntriesScreen } from '@/components/report/EntriesScreen';

export default function ReportEntriesRoute() {
  return <EntriesScreen params={useLocalSearchParams()} />;
}
