import {act} from '@testing-library/react-native';

/** Delivers a file to the mounted app, as "Open with" in another app does. */
export async function openExternalFile({device}, name: string, content) {
  const {uri} = device.fileSystem.addExternalFile(name, content);
  await act(async () => device.linking.incomingUrls.emit(uri));
}
