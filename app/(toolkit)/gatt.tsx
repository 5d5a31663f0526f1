export { GattScreen as default } from '@/components/gatt/GattScreen';
