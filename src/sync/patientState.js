import isEqual from 'fast-deep-equal';

/** The collections that a patient's state holds as arrays. */
export const RECORD_COLLECTIONS = [
  'plans',
  'intakes',
  'alerts',
  'symptoms',
  'customDrugs',
  'recommendations',
  'inventories',
];

export const EMPTY_PATIENT_STATE = {
  userId: null,
  profile: null,
  ...Object.fromEntries(RECORD_COLLECTIONS.map((collection) => [collection, []])),
  pendingIds: new Set(),
  deletedIds: new Set(),
  isHistoryComplete: false,
  historyStartAt: null,
};

const getRecordTime = (record) => record.at ?? record.createdAt ?? 0;

/** Orders by ascending time; the id breaks ties, so that all phones show one order. */
export function compareRecords(a, b) {
  return getRecordTime(a) - getRecordTime(b) || (a.id < b.id ? -1 : 1);
}

/** Returns `profile`, one sorted array per collection, and `deletedIds`. */
export function groupVersions(versions) {
  const getRecords = (collection) =>
    versions
      .filter((version) => version.collection === collection && version.record)
      .map((version) => version.record)
      .sort(compareRecords);

  return {
    profile: getRecords('profiles')[0] ?? null,
    ...Object.fromEntries(RECORD_COLLECTIONS.map((name) => [name, getRecords(name)])),
    deletedIds: new Set(versions.filter(({ record }) => !record).map(({ id }) => id)),
  };
}

/** Combines records from the server with the store, which has every edit and deletion since. */
export function mergeRecords({ loadedRecords, storedRecords, deletedIds }) {
  const storedIds = new Set(storedRecords.map((record) => record.id));
  return [
    ...loadedRecords.filter(({ id }) => !storedIds.has(id) && !deletedIds.has(id)),
    ...storedRecords,
  ];
}

const getComparable = (value) => (value instanceof Set ? [...value].sort() : value);

/** Sets only the fields whose content differs, so that the others keep their identity. */
export function setChangedState(store, fields) {
  const state = store.getState();
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => !isEqual(getComparable(value), getComparable(state[name])),
  );
  if (changedEntries.length > 0) store.setState(Object.fromEntries(changedEntries));
}
