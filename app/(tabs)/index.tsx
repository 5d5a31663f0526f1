export { FindScreen as default } from '@/components/find/FindScreen';
