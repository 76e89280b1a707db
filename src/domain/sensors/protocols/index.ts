import type {Advertisement} from '../gatt';
import type {Protocol} from '../protocol';
import type {SensorType} from '../sensor';
import {ACTIVE_LOOK} from './activeLook';
import {BATTERY} from './battery';
import {BRYTON_GARDIA} from './brytonGardia';
import {CYCLING_POWER} from './cyclingPower';
import {FITNESS_MACHINE} from './fitnessMachine';
import {GARMIN_VARIA} from './garminVaria';
import {HEART_RATE} from './heartRate';
import {MAGENE_RADAR} from './mageneRadar';
import {RUNNING_SPEED} from './runningSpeed';
import {SHIMANO_DI2} from './shimanoDi2';
import {SKS_AIRSPY} from './sksAirspy';
import {SPEED_AND_CADENCE} from './speedAndCadence';
import {SRAM_AXS} from './sramAxs';
import {TACX_FEC} from './tacxFec';
import {TPMS_LONG} from './tpmsLong';
import {TPMS_SHORT} from './tpmsShort';
import {WAHOO_TRAINER} from './wahooTrainer';

/** In order of preference, for a device that has several. */
export const PROTOCOLS: readonly Protocol[] = [
  FITNESS_MACHINE,
  TACX_FEC,
  WAHOO_TRAINER,
  HEART_RATE,
  RUNNING_SPEED,
  CYCLING_POWER,
  SPEED_AND_CADENCE,
  GARMIN_VARIA,
  BRYTON_GARDIA,
  MAGENE_RADAR,
  SHIMANO_DI2,
  SRAM_AXS,
  SKS_AIRSPY,
  TPMS_LONG,
  TPMS_SHORT,
  ACTIVE_LOOK,
  BATTERY,
];

export function identifyDevice(
  advertisement: Advertisement,
): {protocol: Protocol; type: SensorType} | undefined {
  for (const protocol of PROTOCOLS) {
    const type = protocol.identifyType?.(advertisement);
    if (type) {
      return {protocol, type};
    }
  }
  return undefined;
}
