/** Runs the phone's implementation and notifee's JavaScript over a fake native module. */

const NOTIFICATION = {
  id: 'deal:123456:offer',
  itemNumber: '123456',
  title: 'Mac & Cheese <18 ct>',
  body: '$11.99 through Jan 31',
};
const POSTED = { id: NOTIFICATION.id, data: { itemNumber: '123456' } };

function loadNotifications(platform) {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Object.defineProperties(Platform, {
    OS: { value: platform },
    Version: { value: 35 },
  });
  const resolveWith = value => jest.fn().mockResolvedValue(value);
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    createChannel: resolveWith(),
    createTriggerNotification: resolveWith(),
    displayNotification: resolveWith(),
    getDisplayedNotifications: resolveWith([]),
    getInitialNotification: resolveWith(null),
    getNotificationSettings: resolveWith(),
    isChannelBlocked: resolveWith(false),
    isChannelCreated: resolveWith(true),
  };
  NativeModules.NotifeeApiModule = native;
  const {
    AlarmType,
    AuthorizationStatus,
    EventType,
  } = require('@notifee/react-native');
  return {
    AlarmType,
    native,
    notifications:
      require('../../src/device/notifications').createNotifications(),
    setAuthorization: name =>
      native.getNotificationSettings.mockResolvedValue({
        authorizationStatus: AuthorizationStatus[name],
      }),
    emitEvent: (name, notification) =>
      DeviceEventEmitter.emit('app.notifee.notification-event', {
        type: EventType[name],
        detail: { notification },
      }),
  };
}

test.each([
  ['ios', 'NOT_DETERMINED', 'absent', 'undetermined'],
  ['ios', 'DENIED', 'absent', 'denied'],
  ['android', 'DENIED', 'absent', 'undetermined'],
  ['android', 'DENIED', 'created', 'denied'],
  ['android', 'AUTHORIZED', 'blocked', 'denied'],
  ['android', 'AUTHORIZED', 'created', 'granted'],
])(
  'on %s, %s with the channel %s means %s',
  async (platform, authorization, channel, expected) => {
    const { native, notifications, setAuthorization } =
      loadNotifications(platform);
    setAuthorization(authorization);
    native.isChannelCreated.mockResolvedValue(channel !== 'absent');
    native.isChannelBlocked.mockResolvedValue(channel === 'blocked');
    expect(await notifications.getPermission()).toBe(expected);
  },
);

test.each([
  ['ios', { title: NOTIFICATION.title, ios: { threadId: 'deals' } }],
  [
    'android',
    { title: 'Mac &amp; Cheese &lt;18 ct&gt;', android: { groupId: 'deals' } },
  ],
])('on %s, a notification is posted as %j', async (platform, expected) => {
  const { native, notifications } = loadNotifications(platform);
  await notifications.showNotification(NOTIFICATION);
  expect(native.displayNotification.mock.calls).toMatchObject([
    [{ ...POSTED, ...expected }],
  ]);
});

describe('on Android', () => {
  test('a trigger uses an inexact alarm', async () => {
    const { AlarmType, native, notifications } = loadNotifications('android');
    await notifications.scheduleNotification(
      NOTIFICATION,
      Date.now() + 3_600_000,
    );
    const [, trigger] = native.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('a delivery posts one group summary', () => {
    const { emitEvent, native } = loadNotifications('android');
    emitEvent('DELIVERED', POSTED);
    emitEvent('DELIVERED', native.displayNotification.mock.lastCall[0]);
    expect(native.displayNotification.mock.calls).toMatchObject([
      [{ android: { groupSummary: true } }],
    ]);
  });

  test('posting rejects at the limit of displayed notifications', async () => {
    const { native, notifications } = loadNotifications('android');
    native.getDisplayedNotifications.mockResolvedValue(Array(25).fill(POSTED));
    await expect(notifications.showNotification(NOTIFICATION)).rejects.toThrow(
      'the limit is 25',
    );
  });

  test('a launch press that is reported twice is delivered once', async () => {
    const { emitEvent, native, notifications } = loadNotifications('android');
    native.getInitialNotification.mockResolvedValue({ notification: POSTED });
    emitEvent('PRESS', POSTED);
    const listener = jest.fn();
    notifications.onPress(listener);
    await new Promise(resolve => setImmediate(resolve));
    expect(listener.mock.calls).toEqual([['123456']]);
  });
});
