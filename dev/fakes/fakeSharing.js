/** Returns a stand-in for the share sheet. It lists each item in `sharedItems` and calls `onShare`. */
export function createFakeSharing({ onShare = () => {} } = {}) {
  const sharedItems = [];

  async function shareItem(item) {
    if (item.fileName?.includes('/')) {
      throw new RangeError(`fileName must not contain "/", received ${item.fileName}`);
    }
    sharedItems.push(item);
    await onShare(item);
  }

  return {
    sharedItems,
    deleteSharedFiles: () => sharedItems.splice(0),
    shareText: (content) => shareItem({ type: 'text', content }),
    shareView: (viewRef) => shareItem({ type: 'view', view: viewRef.current }),
    shareFile: (file) => shareItem({ type: 'file', ...file }),
    sharePdf: (pdf) => shareItem({ type: 'pdf', ...pdf }),
  };
}
