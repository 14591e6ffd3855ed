import { createFakeNotifications } from './fakeNotifications.js';

const POLL_INTERVAL_MS = 500;
const ACTION_LABELS = { take: 'Taken', snooze: 'Snooze 10 min', skip: 'Skip', open: 'Open' };
const BANNER_STYLE =
  'position:fixed;inset:8px 8px auto;z-index:10000;padding:12px;border-radius:16px;' +
  'background:#27272a;color:#fff;font:14px system-ui;white-space:pre-line';

function showBanner(reminder, onAction) {
  const banner = document.createElement('aside');
  banner.ariaLabel = 'Notification';
  banner.style.cssText = BANNER_STYLE;
  banner.textContent = `${reminder.title}\n${reminder.body}\n`;
  for (const [action, label] of Object.entries(ACTION_LABELS)) {
    const button = document.createElement('button');
    button.textContent = label;
    button.style.cssText = 'margin:8px 8px 0 0;padding:8px';
    button.onclick = () => {
      banner.remove();
      onAction(action);
    };
    banner.append(button);
  }
  document.body.append(banner);
  return banner;
}

/**
 * The fake notifications, with the latest delivered reminder drawn over the page.
 * Opening the preview with `?notifications=denied` starts it with the permission refused.
 */
export function createBrowserNotifications({ clock }) {
  const notifications = createFakeNotifications({ clock });
  if (new URLSearchParams(location.search).get('notifications') === 'denied') {
    notifications.setPermission({ isGranted: false, canAskAgain: false });
  }

  let shownReminder;
  let banner;
  setInterval(() => {
    const reminder = notifications.getDeliveredReminders().at(-1);
    if (reminder === shownReminder) return;
    shownReminder = reminder;
    banner?.remove();
    banner =
      reminder &&
      showBanner(reminder, (action) => notifications.respondToReminder(reminder, action));
  }, POLL_INTERVAL_MS);

  return notifications;
}
