import { logFailures } from '../support/errors.js';
import { reconcileAlertsSince } from './reconcileAlerts.js';

const PAGE_SIZE = 100;

/** Stores the missed-dose alerts of every patient whose timer is due. It reads no other patient. */
export async function checkMissedDoses(context) {
  const dueTimers = context.db
    .collection('missedDoseTimers')
    .where('nextCheckAt', '<', context.clock.getNow())
    .orderBy('nextCheckAt')
    .limit(PAGE_SIZE);

  let page = await dueTimers.get();
  while (!page.empty) {
    await logFailures(
      context,
      page.docs.map((timer) => reconcileAlertsSince(context, timer.id, timer.get('nextCheckAt'))),
    );
    page = await dueTimers.startAfter(page.docs.at(-1)).get();
  }
}
