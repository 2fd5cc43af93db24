export { TemplatesScreen as default } from '@/components/message/TemplatesScreen';
