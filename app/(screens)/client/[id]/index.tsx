export { ClientScreen as default } from '@/components/client/page/ClientScreen';
