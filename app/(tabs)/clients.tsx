export { ClientsScreen as default } from '@/components/client/ClientsScreen';
