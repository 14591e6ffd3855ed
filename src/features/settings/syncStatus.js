import { formatCount, formatDrugDose, formatSchedule, getDrugName } from '@dosewave/domain';

/** Returns `{ icon, color, title, message }` for the most urgent fact about a session's sync. */
export function getSyncSummary({ failedWrites, pendingWriteCount, isOnline }) {
  if (failedWrites.length > 0) {
    return {
      icon: 'alert-circle',
      color: 'danger',
      title: `${formatCount(failedWrites.length, 'change')} not saved`,
      message: 'Until a change is saved, your professionals and your other phones cannot see it.',
    };
  }
  if (pendingWriteCount > 0) {
    return {
      icon: 'cloud-upload',
      color: 'info',
      title: `${formatCount(pendingWriteCount, 'change')} to sync`,
      message: 'Everything is stored on this phone, and is sent as soon as there is a connection.',
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-offline',
      color: 'info',
      title: 'Offline',
      message:
        'Nothing is waiting to be sent. Changes made on another phone arrive once you are online.',
    };
  }
  return {
    icon: 'cloud-done',
    color: 'brand',
    title: 'Everything is saved',
    message: 'Every change made on this phone has reached your account.',
  };
}

const WRITE_DESCRIBERS = {
  intakes: ({ data, doseText, timeFormat }) =>
    `${doseText}, ${data.status} ${timeFormat.formatDayTime(data.at)}`,
  plans: ({ data, doseText, timeFormat }) =>
    `${data.status === 'ended' ? 'End of plan' : 'Plan'}: ${doseText}. ${formatSchedule(data, timeFormat)}`,
  symptoms: ({ data, timeFormat }) => `${data.term}, ${timeFormat.formatDayTime(data.at)}`,
  customDrugs: ({ data }) => `Your own medicine: ${data.name}`,
  inventories: ({ data, catalog }) => `Supply of ${getDrugName(catalog, data.drugId)}`,
  profiles: () => 'Your profile',
  users: ({ data }) => (data.displayName ? `Your name: ${data.displayName}` : 'Your settings'),
  alerts: ({ data }) => (data.sharedWith ? 'Sharing an alert' : 'Acknowledging an alert'),
  recommendations: () => 'Dismissing a recommendation',
  pushTokens: () => 'Alert notifications on this phone',
};

/** Describes a queued write in the user's words, so that they can enter it again. */
export function describeWrite({ write: { type, collection, data }, catalog, timeFormat }) {
  // The deletion of a record that was already gone carries no content.
  if (type === 'delete' && !data.drugId && !data.term) return 'Deleting an entry';

  const doseText =
    data.drugId && formatDrugDose({ doseMg: null, ...data, drug: catalog.getDrug(data.drugId) });
  const text = WRITE_DESCRIBERS[collection]({ data, doseText, catalog, timeFormat });
  return type === 'delete' ? `Deleting: ${text}` : text;
}
