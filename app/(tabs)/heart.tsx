export { HeartScreen as default } from '@/components/heart/HeartScreen';
