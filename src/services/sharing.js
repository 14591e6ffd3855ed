import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** In points. `margins` applies on iOS; `textZoom` keeps Android's font size setting out. */
const PRINT_OPTIONS = { margins: { top: 40, right: 40, bottom: 40, left: 40 }, textZoom: 100 };

/**
 * Returns the adapter for the system share sheet. No method reports whether anything was sent,
 * because the platforms do not tell. Android rejects a call while another sheet is open.
 */
export function createSharing() {
  // Shared files hold health data. The receiving app can read one after the sheet has closed, so
  // they are deleted at the next launch or sign-out.
  const directory = new Directory(Paths.cache, 'shared');
  deleteSharedFiles();

  function deleteSharedFiles() {
    if (directory.exists) directory.delete();
  }

  function prepareFile(fileName) {
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    if (file.exists) file.delete();
    return file;
  }

  async function shareTemporaryFile({ uri, fileName, mimeType }) {
    const file = prepareFile(fileName);
    new File(uri).move(file);
    await shareAsync(file.uri, { mimeType });
  }

  return {
    deleteSharedFiles,

    async shareText(message) {
      await Share.share({ message });
    },

    /** Shares a picture of a view, which needs `collapsable={false}` and a background colour. */
    async shareView(viewRef) {
      const path = await captureRef(viewRef, { format: 'png' });
      // iOS returns a path, Android a file URI.
      const uri = path.startsWith('file://') ? path : `file://${path}`;
      await shareTemporaryFile({ uri, fileName: 'dosewave.png', mimeType: 'image/png' });
    },

    async shareFile({ fileName, content, mimeType }) {
      const file = prepareFile(fileName);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },

    async sharePdf({ fileName, html }) {
      const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
      await shareTemporaryFile({ uri, fileName, mimeType: 'application/pdf' });
    },
  };
}
