export { DemoPage as Frame } from '@/components/demo/DemoPage';
