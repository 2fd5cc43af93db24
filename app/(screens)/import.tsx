export { ImportScreen as default } from '@/components/importer/ImportScreen';
