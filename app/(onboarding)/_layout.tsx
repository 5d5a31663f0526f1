export { FlowStack as default } from '@/components/layout/FlowStack';

export const unstable_settings = { anchor: 'welcome' };
