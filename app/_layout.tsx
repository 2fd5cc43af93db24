export { AppShell as default } from '@/components/layout/AppShell';
