import { ClientRoute } from '@/components/client/ClientRoute';
import { ClientFormScreen } from '@/components/client/form/ClientFormScreen';

export default function EditClientRoute() {
  return <ClientRoute screen={ClientFormScreen} />;
}
