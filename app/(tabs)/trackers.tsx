export { TrackersScreen as default } from '@/components/trackers/TrackersScreen';
