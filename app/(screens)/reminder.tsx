export { ReminderScreen as default } from '@/components/followUp/ReminderScreen';
