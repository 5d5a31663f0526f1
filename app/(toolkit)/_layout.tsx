export { FlowStack as default } from '@/components/layout/FlowStack';
