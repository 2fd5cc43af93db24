export { RecoveryScreen as default } from '@/components/backup/RecoveryScreen';
