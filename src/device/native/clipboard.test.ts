import {NativeModules} from 'react-native';

// The library's JavaScript runs unchanged, on a stand-in for its native module.
let content = '';
NativeModules.RNCClipboard = {
  addListener() {},
  removeListeners() {},
  getString: async () => content,
  setString: text => (content = text),
};
const {nativeClipboard} = jest.requireActual('./clipboard');

it('reads the text that it wrote', async () => {
  nativeClipboard.setText('012345');

  expect(await nativeClipboard.getText()).toBe('012345');
});
