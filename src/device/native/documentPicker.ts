import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '../documentPicker';
import {waitForModalDismissal} from './waitForModalDismissal';

export const nativeDocumentPicker: DocumentPicker = {
  async pickFiles({allowsMultiple}) {
    await waitForModalDismissal();
    try {
      // Providers report inconsistent types for GPX and FIT, so a filter disables valid files.
      const files = await pick({
        type: types.allFiles,
        allowMultiSelection: allowsMultiple,
      });
      return files.map(({uri, name, size}) => ({
        uri,
        name: name ?? '',
        sizeBytes: size ?? undefined,
      }));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
