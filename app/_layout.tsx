import '@/global.css';

export { Root as default } from '@/components/layout/Root';

/** A link straight to a screen still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
