import type {ControlGroup} from '../previewSimulation';
import {ACCOUNT_CONTROLS} from './accountControls';
import {DATA_SCREEN_CONTROLS} from './dataScreenControls';
import {GUIDANCE_CONTROLS} from './guidanceControls';
import {HISTORY_CONTROLS} from './historyControls';
import {PERMISSION_CONTROLS} from './permissionControls';
import {PHONE_CONTROLS} from './phoneControls';
import {RIDER_CONTROLS} from './riderControls';
import {ROUTE_CONTROLS} from './routeControls';
import {SENSOR_CONTROLS} from './sensorControls';
import {SERVICE_CONTROLS} from './serviceControls';
import {SUBSCRIPTION_CONTROLS} from './subscriptionControls';
import {TIME_CONTROLS} from './timeControls';

export const CONTROL_GROUPS: ControlGroup[] = [
  RIDER_CONTROLS,
  ROUTE_CONTROLS,
  GUIDANCE_CONTROLS,
  TIME_CONTROLS,
  SENSOR_CONTROLS,
  DATA_SCREEN_CONTROLS,
  PHONE_CONTROLS,
  PERMISSION_CONTROLS,
  HISTORY_CONTROLS,
  ACCOUNT_CONTROLS,
  SERVICE_CONTROLS,
  SUBSCRIPTION_CONTROLS,
];
