import Share from 'react-native-share';
import type { ShareSheet } from '../types/device/files';
import { copyCacheFile } from './files/cache';

export const shareSheet: ShareSheet = {
  async shareFile(file, mimeType) {
    // Android resolves before the receiving app has read the file, and the
    // caller may then release `file`. The copy stays until it is stale.
    const copy = await copyCacheFile(file);
    const { success } = await Share.open({
      url: encodeURI(copy.uri),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
