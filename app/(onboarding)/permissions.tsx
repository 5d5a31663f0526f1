export { PermissionsScreen as default } from '@/components/onboarding/PermissionsScreen';
