import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createSharing } from '../sharing.js';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// An in-memory file system that, like the native one, refuses to overwrite a file.
jest.mock('expo-file-system', () => {
  const contents = new Map();
  class MockEntry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return contents.has(this.uri);
    }
    create({ idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      this.write('');
    }
    write(content) {
      contents.set(this.uri, content);
    }
    textSync() {
      return contents.get(this.uri);
    }
    move(destination) {
      destination.create();
      destination.write(this.textSync());
      this.delete();
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of contents.keys()) if (uri.startsWith(this.uri)) contents.delete(uri);
    }
  }
  return { Directory: MockEntry, File: MockEntry, Paths: { cache: 'file:///cache' } };
});

const CSV_FILE = { fileName: 'doses.csv', content: 'a,b', mimeType: 'text/csv' };

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { uri, mimeType, content: new File(uri).textSync() };
}

it('shares text without a file', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await createSharing().shareText('Summary');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Summary' });
});

it('replaces an earlier file of the same name', async () => {
  const sharing = createSharing();
  await sharing.shareFile(CSV_FILE);
  await sharing.shareFile({ ...CSV_FILE, content: 'c,d' });
  expect(getSharedFile()).toEqual({
    uri: 'file:///cache/shared/doses.csv',
    mimeType: 'text/csv',
    content: 'c,d',
  });
});

it.each(['/tmp/capture.png', 'file:///tmp/capture.png'])(
  'shares a view captured to %s',
  async (path) => {
    new File('file:///tmp/capture.png').write('pixels');
    captureRef.mockResolvedValue(path);
    await createSharing().shareView({ current: {} });
    expect(getSharedFile()).toMatchObject({ mimeType: 'image/png', content: 'pixels' });
  },
);

it('shares a printed PDF under the given name', async () => {
  new File('file:///cache/Print/1.pdf').write('pages');
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
  await createSharing().sharePdf({ fileName: 'report.pdf', html: '<p>Report</p>' });
  expect(getSharedFile()).toEqual({
    uri: 'file:///cache/shared/report.pdf',
    mimeType: 'application/pdf',
    content: 'pages',
  });
});

it('deletes shared files at the next launch', async () => {
  await createSharing().shareFile(CSV_FILE);
  createSharing();
  expect(new File(new Directory(Paths.cache, 'shared'), 'doses.csv').exists).toBe(false);
});
