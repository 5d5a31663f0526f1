const DATE_TIME = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** In the phone's own style. */
export const formatDateTime = (time: number): string => DATE_TIME.format(time);
