export { WatchScreen as default } from '@/components/watch/WatchScreen';
