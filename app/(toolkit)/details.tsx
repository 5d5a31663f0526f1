export { DetailsScreen as default } from '@/components/scanner/DetailsScreen';
