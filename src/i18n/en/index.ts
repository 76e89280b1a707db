import account from './account.json';
import backup from './backup.json';
import common from './common.json';
import dataScreens from './dataScreens.json';
import files from './files.json';
import guidance from './guidance.json';
import history from './history.json';
import home from './home.json';
import liveTracking from './liveTracking.json';
import maps from './maps.json';
import {metrics} from './metrics';
import onboarding from './onboarding.json';
import privacy from './privacy.json';
import recording from './recording.json';
import routes from './routes.json';
import save from './save.json';
import segments from './segments.json';
import sensors from './sensors.json';
import settings from './settings.json';
import sharing from './sharing.json';
import speech from './speech.json';
import training from './training.json';
import units from './units.json';
import upgrade from './upgrade.json';
import warnings from './warnings.json';
import weather from './weather.json';

export const en = {
  account,
  backup,
  common,
  dataScreens,
  files,
  guidance,
  history,
  home,
  liveTracking,
  maps,
  metrics,
  onboarding,
  privacy,
  recording,
  routes,
  save,
  segments,
  sensors,
  settings,
  sharing,
  speech,
  training,
  units,
  upgrade,
  warnings,
  weather,
};
