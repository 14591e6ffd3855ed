import { createFakeSharing } from './fakeSharing.js';

/** A browser cannot capture a view or print to a file, so those download as text and HTML. */
const DOWNLOADS_BY_TYPE = {
  text: ({ content }) => ({ fileName: 'dosewave.txt', content }),
  view: ({ view }) => ({ fileName: 'dosewave.png.txt', content: view.innerText }),
  file: ({ fileName, content }) => ({ fileName, content }),
  pdf: ({ fileName, html }) => ({ fileName: `${fileName}.html`, content: html }),
};

function downloadItem(item) {
  const { fileName, content } = DOWNLOADS_BY_TYPE[item.type](item);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

/** Returns the browser preview's share sheet, which downloads what a phone would share. */
export function createBrowserSharing() {
  return createFakeSharing({ onShare: downloadItem });
}
