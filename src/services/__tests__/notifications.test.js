import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from '../notifications.js';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = Date.parse('2027-02-01T06:00Z');
const PLANNED_AT = Date.parse('2027-02-01T07:00Z');
const DATA = { plannedAt: PLANNED_AT, occurrenceIds: ['patient1_series_2027-02-01_0800'] };
const REMINDER = { id: 'reminder1', at: PLANNED_AT, title: 'Title', body: 'Body', ...DATA };
const isAndroid = Platform.OS === 'android';

const createAdapter = () => createNotifications({ clock: { getNow: () => NOW } });
const buildNotification = (identifier, data) => ({ request: { identifier, content: { data } } });
const getFirstCall = (mockFunction) => mockFunction.mock.calls[0];
const readPermission = () => new Promise((resolve) => createAdapter().watchPermission(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  Notifications.setNotificationChannelAsync.mockImplementation(async (_, channel) => channel);
});

describe('replaceReminders', () => {
  it('schedules a date trigger that carries the occurrence ids', async () => {
    await createAdapter().replaceReminders([REMINDER]);
    expect(getFirstCall(Notifications.scheduleNotificationAsync)).toMatchObject([
      {
        identifier: 'reminder1',
        content: { data: DATA },
        trigger: { type: 'date', date: PLANNED_AT },
      },
    ]);
  });

  it('offers Taken, Snooze and Skip, each of which opens the app', async () => {
    await createAdapter().replaceReminders([REMINDER]);
    const [{ content }] = getFirstCall(Notifications.scheduleNotificationAsync);
    expect(getFirstCall(Notifications.setNotificationCategoryAsync)).toMatchObject([
      content.categoryIdentifier,
      ['take', 'snooze', 'skip'].map((identifier) => ({
        identifier,
        options: { opensAppToForeground: true },
      })),
    ]);
  });

  it('cancels only the reminders that are no longer needed', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
      { identifier: 'reminder1' },
      { identifier: 'obsolete' },
    ]);
    await createAdapter().replaceReminders([REMINDER]);
    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['obsolete']]);
  });

  it('schedules a reminder again even if it is listed as pending', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
      { identifier: 'reminder1' },
    ]);
    await createAdapter().replaceReminders([REMINDER]);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('does not schedule an instant that iOS would truncate into the past', async () => {
    await createAdapter().replaceReminders([{ ...REMINDER, at: NOW + 500 }]);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('stays under the pending limit of the platform', () => {
    expect(createAdapter().maxPendingCount).toBeLessThanOrEqual(isAndroid ? 500 : 60);
  });
});

describe('removal', () => {
  it('clears after a replacement that is still running, so that none is left', async () => {
    const adapter = createAdapter();
    await Promise.all([adapter.replaceReminders([REMINDER]), adapter.clearReminders()]);
    const [scheduleOrder] = Notifications.scheduleNotificationAsync.mock.invocationCallOrder;
    const [cancelOrder] =
      Notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder;
    expect(cancelOrder).toBeGreaterThan(scheduleOrder);
  });

  it('dismisses obsolete reminders and no other notification', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
      buildNotification('reminder1', DATA),
      buildNotification('push1', { alertId: 'patient1_alert' }),
    ]);
    await createAdapter().dismissReminders(() => true);
    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['reminder1']]);
  });
});

describe('watchResponses', () => {
  const buildResponse = (actionIdentifier) => ({
    actionIdentifier,
    notification: buildNotification('reminder1', DATA),
  });

  it('consumes the response that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('take'));
    const listener = jest.fn();
    createAdapter().watchResponses(listener);
    expect(listener).toHaveBeenCalledWith({ ...DATA, reminderId: 'reminder1', action: 'take' });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap on the body as open', () => {
    const listener = jest.fn();
    createAdapter().watchResponses(listener);
    const [emitResponse] = getFirstCall(Notifications.addNotificationResponseReceivedListener);
    emitResponse(buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));
    expect(listener).toHaveBeenCalledWith({ ...DATA, reminderId: 'reminder1', action: 'open' });
  });
});

describe('permission', () => {
  it('is not granted when notifications are turned off although the permission is held', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: true,
      canAskAgain: true,
    });
    expect(await readPermission()).toEqual({ isGranted: false, canAskAgain: false });
  });

  it('depends on the channel only on Android', async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect((await readPermission()).isGranted).toBe(!isAndroid);
  });

  it('is requested after the high-importance channel exists on Android', async () => {
    let channels;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channels = Notifications.setNotificationChannelAsync.mock.calls.map(([, channel]) => channel);
    });
    await createAdapter().requestPermission();
    expect(channels).toMatchObject(
      isAndroid ? [{ importance: Notifications.AndroidImportance.HIGH }] : [],
    );
  });
});

describe('in the foreground', () => {
  it('shows a reminder with a banner and a sound', async () => {
    createAdapter();
    const [{ handleNotification }] = getFirstCall(Notifications.setNotificationHandler);
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});
