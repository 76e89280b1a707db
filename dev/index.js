// The entry point of debug builds: the real phone, with a simulated app store.
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createRuntimeLoader} from '../src/controllers/createRuntimeLoader';
import {createNativeDeviceServices} from '../src/device/native/createNativeDeviceServices';
import {FakeBilling} from './fakes/fakeBilling';

const loadRuntime = createRuntimeLoader({
  ...createNativeDeviceServices(),
  billing: new FakeBilling(),
});

function Root() {
  return <App loadRuntime={loadRuntime} />;
}

AppRegistry.registerComponent(appName, () => Root);
