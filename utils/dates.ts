const DATE_TIME: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

/** In the phone's own style. A formatter keeps the time zone that it was made in, so none is kept. */
export const formatDateTime = (time: number): string =>
  new Intl.DateTimeFormat(undefined, DATE_TIME).format(time);
