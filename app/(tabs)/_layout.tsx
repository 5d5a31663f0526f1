export { AppTabs as default } from '@/components/layout/AppTabs';
