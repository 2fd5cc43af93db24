export { MissingScreen as default } from '@/components/layout/MissingScreen';
