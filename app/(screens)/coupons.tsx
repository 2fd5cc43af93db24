export { CouponsScreen as default } from '@/components/loyalty/CouponsScreen';
