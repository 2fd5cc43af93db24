export { PresetsScreen as default } from '@/components/preset/PresetsScreen';
