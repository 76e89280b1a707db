import Share from 'react-native-share';
import type {ShareSheet} from '../shareSheet';
import {nativeFileSystem} from './fileSystem';

export const nativeShareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: nativeFileSystem.getFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
  async shareLink(url, message) {
    await Share.open({url, message, failOnCancel: false});
  },
};
