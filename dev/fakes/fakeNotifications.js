const IOS_PENDING_LIMIT = 64;

/**
 * An in-memory `notifications` service with the limits of iOS. A reminder is delivered once `clock`
 * reaches its time. The permission starts undetermined, and a request grants it.
 */
export function createFakeNotifications({ clock }) {
  const permissionListeners = new Set();
  let permission = { isGranted: false, canAskAgain: true };
  let pendingReminders = [];
  let deliveredReminders = [];
  let responseListener = null;
  let launchResponse = null;

  function deliverDueReminders() {
    const now = clock.getNow();
    const dueReminders = pendingReminders.filter((reminder) => reminder.at <= now);
    pendingReminders = pendingReminders.filter((reminder) => reminder.at > now);
    if (permission.isGranted) deliveredReminders = [...deliveredReminders, ...dueReminders];
  }

  function setPermission(newPermission) {
    deliverDueReminders();
    permission = newPermission;
    permissionListeners.forEach((listener) => listener(permission));
  }

  return {
    maxPendingCount: 60,
    needsExactAlarmAccess: false,
    openExactAlarmSettings: async () => {},
    openSettings: async () => setPermission({ isGranted: true, canAskAgain: false }),

    watchPermission(listener) {
      permissionListeners.add(listener);
      listener(permission);
      return () => permissionListeners.delete(listener);
    },

    async requestPermission() {
      if (permission.canAskAgain) setPermission({ isGranted: true, canAskAgain: false });
    },

    async replaceReminders(reminders) {
      if (reminders.length > IOS_PENDING_LIMIT) {
        throw new RangeError(
          `reminders.length must be at most ${IOS_PENDING_LIMIT}, received ${reminders.length}`,
        );
      }
      deliverDueReminders();
      pendingReminders = reminders.filter((reminder) => reminder.at > clock.getNow());
    },

    async clearReminders() {
      pendingReminders = [];
      deliveredReminders = [];
      launchResponse = null;
    },

    async dismissReminders(isObsolete) {
      deliverDueReminders();
      deliveredReminders = deliveredReminders.filter((reminder) => !isObsolete(reminder));
    },

    watchResponses(listener) {
      responseListener = listener;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => {
        responseListener = null;
      };
    },

    // The methods below act for the user and the operating system.

    setPermission,

    getPendingReminders() {
      deliverDueReminders();
      return pendingReminders;
    },

    getDeliveredReminders() {
      deliverDueReminders();
      return deliveredReminders;
    },

    /** Taps `action` on a reminder. If the app is not running, it gets the response at launch. */
    respondToReminder({ id, kind, plannedAt, occurrenceIds }, action) {
      const response = { reminderId: id, action, kind, plannedAt, occurrenceIds };
      if (responseListener) responseListener(response);
      else launchResponse = response;
    },
  };
}
