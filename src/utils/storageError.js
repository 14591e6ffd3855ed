import { showToast } from './toast.js';

/** Shown when `enqueueWrite` rejects, which means that the phone could not store the write. */
export const STORAGE_ERROR_MESSAGE =
  'That was not saved. Free some storage on your phone, then try again.';

export function showStorageError() {
  showToast({ tone: 'danger', message: STORAGE_ERROR_MESSAGE });
}
