import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createRuntimeLoader} from './src/controllers/createRuntimeLoader';
import {createNativeDeviceServices} from './src/device/native/createNativeDeviceServices';

const loadRuntime = createRuntimeLoader(createNativeDeviceServices());

function Root() {
  return <App loadRuntime={loadRuntime} />;
}

AppRegistry.registerComponent(appName, () => Root);
