import Share from 'react-native-share';
import type {ShareSheet} from '../shareSheet';
import {nativeFileSystem} from './fileSystem';
import {waitForModalDismissal} from './waitForModalDismissal';

export const nativeShareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await waitForModalDismissal();
    await Share.open({
      url: nativeFileSystem.getFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
  async shareLink(url, message) {
    await waitForModalDismissal();
    await Share.open({url, message, failOnCancel: false});
  },
};
