import { logFailures } from '../support/errors.js';
import { eraseAccount } from './eraseAccount.js';

const MAX_ACCOUNTS_PER_RUN = 50;

/** Finishes the erasures that `deleteAccount` started and could not complete. */
export async function resumeErasures(context) {
  const users = await context.db
    .collection('users')
    .where('accountStatus', '==', 'deleting')
    .limit(MAX_ACCOUNTS_PER_RUN)
    .get();
  await logFailures(
    context,
    users.docs.map(({ id }) => eraseAccount(context, id)),
  );
}
