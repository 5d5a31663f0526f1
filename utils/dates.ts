const DATE_TIME = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

/** In the phone's own style. */
export const formatDateTime = (time: number): string => DATE_TIME.format(time);
