/** Routes that notifications and services point to. They carry record ids only, never a device's text. */
export const ROUTES = {
  home: '/',
  radar: '/radar',
  watch: '/watch',
  heart: '/heart',
  radarFor: (savedDeviceId: string): string => `/radar?saved=${encodeURIComponent(savedDeviceId)}`,
  checklistFor: (savedDeviceId: string): string => `/checklist?saved=${encodeURIComponent(savedDeviceId)}`,
};
