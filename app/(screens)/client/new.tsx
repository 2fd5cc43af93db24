export { ClientFormScreen as default } from '@/components/client/form/ClientFormScreen';
