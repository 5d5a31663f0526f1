import { createFakePhone, lastArgs, pass } from './fakePhone';

jest.useFakeTimers();

const PRESS = 1;
const DISMISSED = 0;
const alert = { id: 'watch', title: '<b>Tom & Jo</b>', body: 'Here <img src=x>', route: '/radar?saved=1' };
const tapped = (route, type = PRESS) => ({
  type,
  detail: { notification: { id: 'watch', data: { route } } },
});

describe('an alert', () => {
  it('sounds and vibrates on Android, with its text kept as text', async () => {
    const { phone, notifee } = createFakePhone();
    await phone.notifications.show(alert);
    const [channel] = lastArgs(notifee.createChannel);
    expect(channel).toMatchObject({ importance: 4, vibration: true, sound: 'default' });
    expect(lastArgs(notifee.displayNotification)[0]).toMatchObject({
      title: '&lt;b&gt;Tom &amp; Jo&lt;/b&gt;',
      body: 'Here &lt;img src=x&gt;',
      data: { route: alert.route },
      android: { channelId: channel.id, pressAction: { launchActivity: 'default' } },
    });
  });

  it('is not escaped on iOS', async () => {
    const { phone, notifee } = createFakePhone({ os: 'ios' });
    await phone.notifications.show(alert);
    expect(lastArgs(notifee.displayNotification)[0]).toMatchObject({
      title: alert.title,
      ios: { sound: 'default' },
    });
  });

  it.each(['android', 'ios'] as const)('is scheduled on %s, also for a time that has come', async (os) => {
    const { phone, notifee } = createFakePhone({ os });
    await phone.notifications.schedule(alert, 60_000);
    await phone.notifications.schedule(alert, 0);
    const delays = notifee.createTriggerNotification.mock.calls.map(
      ([, { timestamp }]) => timestamp - Date.now(),
    );
    expect(delays).toEqual([60_000, 2000]);
  });

  it('replaces a scheduled one, and is not overtaken by a cancel', async () => {
    const { phone, notifee } = createFakePhone({ os: 'ios' });
    const done = [];
    const taking = (durationMs, name) => () =>
      new Promise((resolve) => setTimeout(() => resolve(done.push(name)), durationMs));
    notifee.createTriggerNotification.mockImplementation(taking(50, 'schedule'));
    notifee.displayNotification.mockImplementation(taking(20, 'show'));
    notifee.cancelNotification.mockImplementation(taking(1, 'cancel'));
    notifee.cancelAllNotifications.mockImplementation(taking(1, 'cancel all'));
    void phone.notifications.schedule(alert, 60_000);
    void phone.notifications.show(alert);
    void phone.notifications.cancel(alert.id);
    void phone.notifications.cancelAll();
    await pass(100);
    expect(done).toEqual(['cancel', 'schedule', 'cancel', 'show', 'cancel', 'cancel all']);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('SQLiteException'))],
    ['never answers', () => new Promise(() => {})],
  ])('is shown although the cancel before it %s', async (_, cancel) => {
    const { phone, notifee } = createFakePhone({ os: 'ios' });
    notifee.cancelNotification.mockImplementation(cancel);
    void phone.notifications.show(alert);
    await pass(2000);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('that the library never schedules fails in time, and lets the next through', async () => {
    const { phone, notifee } = createFakePhone();
    const failed = jest.fn();
    notifee.createTriggerNotification.mockReturnValue(new Promise(() => {}));
    phone.notifications.schedule(alert, 60_000).catch(failed);
    void phone.notifications.show(alert);
    await pass(2000);
    expect([failed.mock.calls.length, notifee.displayNotification.mock.calls.length]).toEqual([1, 1]);
  });

  it('fails with advice, and does not hold up the next', async () => {
    const { phone, notifee } = createFakePhone();
    notifee.displayNotification.mockRejectedValueOnce(new Error('SecurityException'));
    await expect(phone.notifications.show(alert)).rejects.toThrow('notifications are allowed in Settings');
    await expect(phone.notifications.show(alert)).resolves.toBeUndefined();
  });
});

describe.each(['android', 'ios'] as const)('a tap on %s', (os) => {
  it.each(['foreground', 'background'] as const)('arrives from the %s, each time', async (where) => {
    const { phone, sendNotificationEvent } = createFakePhone({ os });
    const listener = jest.fn();
    phone.notifications.onTap(listener);
    sendNotificationEvent(where, tapped('/radar'));
    await pass(5000);
    sendNotificationEvent(where, tapped('/checklist', DISMISSED));
    sendNotificationEvent(where, tapped('/radar'));
    expect(listener.mock.calls).toEqual([['/radar'], ['/radar']]);
  });

  it('that launched the app waits for a listener and arrives once', async () => {
    const event = tapped('/checklist');
    const { phone, sendNotificationEvent } = createFakePhone({
      os,
      launchedBy: { ...event.detail, pressAction: { id: 'default' } },
    });
    await pass(500);
    const listener = jest.fn();
    const cancel = phone.notifications.onTap(listener);
    sendNotificationEvent('background', event);
    cancel();
    phone.notifications.onTap(listener);
    expect(listener.mock.calls).toEqual([['/checklist']]);
  });

  it.each([undefined, { id: 'stop:1' }])(
    'is not made of a replayed launch with the action %j',
    async (pressAction) => {
      const { phone } = createFakePhone({ os, launchedBy: { ...tapped('/radar').detail, pressAction } });
      const listener = jest.fn();
      phone.notifications.onTap(listener);
      await pass(500);
      expect(listener).not.toHaveBeenCalled();
    },
  );

  it('never leads out of the app', () => {
    const { phone, sendNotificationEvent } = createFakePhone({ os });
    const listener = jest.fn();
    phone.notifications.onTap(listener);
    for (const route of ['https://example.invalid', '//example.invalid', 7, undefined]) {
      sendNotificationEvent('foreground', tapped(route));
    }
    expect(listener).not.toHaveBeenCalled();
  });
});
