import NativeClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../clipboard';

export const nativeClipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: text => NativeClipboard.setString(text),
};
