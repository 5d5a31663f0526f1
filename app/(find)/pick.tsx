export { PickScreen as default } from '@/components/pick/PickScreen';
