export { PastSessionScreen as default } from '@/components/heart/PastSessionScreen';
