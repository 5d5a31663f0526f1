export { PreferencesScreen as default } from '@/components/settings/PreferencesScreen';
