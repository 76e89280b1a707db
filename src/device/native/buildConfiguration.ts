import Config from 'react-native-config';
import type {BuildConfiguration} from '../buildConfiguration';

export const nativeBuildConfiguration: BuildConfiguration = {
  serverUrl: (Config.SERVER_URL ?? '').replace(/\/+$/, ''),
  hasGoogleMapsKey: Boolean(Config.GOOGLE_MAPS_API_KEY),
};
