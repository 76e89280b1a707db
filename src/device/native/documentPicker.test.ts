import {pick} from '@react-native-documents/picker';
import {nativeDocumentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(async () => []),
  types: {allFiles: '*/*'},
}));

jest.useFakeTimers();

function pickFile() {
  const files = nativeDocumentPicker.pickFiles({allowsMultiple: false});
  jest.runAllTimers();
  return files;
}

it('converts a file whose metadata is null', async () => {
  pick.mockResolvedValueOnce([{uri: 'content://7', name: null, size: null}]);

  expect(await pickFile()).toEqual([{uri: 'content://7', name: ''}]);
});

it('returns no file when the user cancels', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await pickFile()).toEqual([]);
});

it('rejects on any other error', async () => {
  pick.mockRejectedValueOnce({code: 'NULL_PRESENTER'});

  await expect(pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
});

it('gives a modal time to close on iOS', async () => {
  pick.mockClear();

  nativeDocumentPicker.pickFiles({allowsMultiple: false});
  await jest.advanceTimersByTimeAsync(100);

  expect(pick).not.toHaveBeenCalled();
});
