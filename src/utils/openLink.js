import { openURL } from 'expo-linking';
import { showToast } from './toast.js';

/** Opens `url` in the browser, and tells the user when that fails. */
export function openLink(url) {
  openURL(url).catch(() =>
    showToast({ tone: 'danger', message: 'This link could not be opened.' }),
  );
}
