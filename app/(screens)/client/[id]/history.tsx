import { ClientRoute } from '@/components/client/ClientRoute';
import { HistoryScreen } from '@/components/client/page/HistoryScreen';

export default function ClientHistoryRoute() {
  return <ClientRoute screen={HistoryScreen} />;
}
