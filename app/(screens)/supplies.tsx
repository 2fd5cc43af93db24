export { SuppliesScreen as default } from '@/components/supplies/SuppliesScreen';
