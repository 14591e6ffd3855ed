/** A push crosses a provider and shows on a lock screen, so no text names a drug or a person. */
const PUSH_TEXTS = {
  danger: { title: 'Important alert', body: 'Open Dosewave now to read it.' },
  missed: { title: 'Your agenda needs a look', body: 'Open Dosewave to bring it up to date.' },
  proposal: { title: 'A proposal is waiting', body: 'Open Dosewave to accept or decline it.' },
  patientDanger: { title: 'A patient needs attention', body: 'Open Dosewave to read the alert.' },
  patientShare: { title: 'A patient sent you an alert', body: 'Open Dosewave to read it.' },
};

/**
 * Returns `{ ref, data }` of a new document in the `pushMessages` outbox. Committing it with its
 * cause gives one push for each cause. `target` holds the ids of what the push opens.
 */
export function createPushWrite({ db }, { userId, topic, target }) {
  return {
    ref: db.collection('pushMessages').doc(),
    data: { userId, payload: { ...PUSH_TEXTS[topic], ...target } },
  };
}

/**
 * Hands one message of the outbox to the gateway and deletes it. If the gateway fails, the message
 * stays and the platform retries the trigger with a backoff.
 */
export async function sendPushMessage({ db, pushGateway }, { id }) {
  const message = await db.doc(`pushMessages/${id}`).get();
  if (!message.exists) return;
  await pushGateway.send(message.get('userId'), message.get('payload'));
  await message.ref.delete();
}
