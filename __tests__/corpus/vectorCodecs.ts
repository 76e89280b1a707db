import mapKeys from 'lodash/mapKeys';
import {
  decodeFlowControl,
  encodeGlassesCommand,
} from '../../src/domain/sensors/protocols/activeLook';
import {BATTERY} from '../../src/domain/sensors/protocols/battery';
import {BRYTON_GARDIA} from '../../src/domain/sensors/protocols/brytonGardia';
import {
  CYCLING_POWER,
  decodeCyclingPower,
  decodeZeroOffsetResponse,
} from '../../src/domain/sensors/protocols/cyclingPower';
import {decodeDeviceText} from '../../src/domain/sensors/protocols/deviceInformation';
import {decodeIndoorBikeData} from '../../src/domain/sensors/protocols/fitnessMachine';
import {
  decodeMachineFeatures,
  decodeMachineStatus,
  encodeMachineCommand,
  FITNESS_MACHINE_CONTROL,
} from '../../src/domain/sensors/protocols/fitnessMachineControl';
import {GARMIN_VARIA} from '../../src/domain/sensors/protocols/garminVaria';
import {decodeHeartRate} from '../../src/domain/sensors/protocols/heartRate';
import {MAGENE_RADAR} from '../../src/domain/sensors/protocols/mageneRadar';
import {decodeRunningSpeed} from '../../src/domain/sensors/protocols/runningSpeed';
import {SHIMANO_DI2} from '../../src/domain/sensors/protocols/shimanoDi2';
import {SKS_AIRSPY} from '../../src/domain/sensors/protocols/sksAirspy';
import {SPEED_AND_CADENCE} from '../../src/domain/sensors/protocols/speedAndCadence';
import {
  decodeFecFrame,
  encodeFecFrame,
} from '../../src/domain/sensors/protocols/tacxFec';
import {decodeLongTpms} from '../../src/domain/sensors/protocols/tpmsLong';
import {decodeShortTpms} from '../../src/domain/sensors/protocols/tpmsShort';
import {encodeWahooCommand} from '../../src/domain/sensors/protocols/wahooTrainer';
import {decodePackets, parseHex} from '../support/sensorFixtures';

/** Turns the field names of the vector file into the app's. */
const FIELD_NAME_REPLACEMENTS = [
  [/Percent$/, 'Pct'],
  [/Mps$/, 'Ms'],
  [/Rpm$/, ''],
  [/^maximum/, 'max'],
  [/^minimum/, 'min'],
  [/^average/, 'avg'],
  [/^heartRateBpm$/, 'hr'],
  [/^contact$/, 'hasContact'],
  [/^running$/, 'isRunning'],
  [/^enabled$/, 'isEnabled'],
  [/^grey/, 'gray'],
  [/^temperatureC$/, 'tireTemperatureC'],
  [/^offsetRaw$/, 'offset'],
  [/^offsetCompensationRequired$/, 'needsCalibration'],
];

export function renameFields(fields) {
  return mapKeys(fields, (_value, key) =>
    FIELD_NAME_REPLACEMENTS.reduce((name, rule) => name.replace(...rule), key),
  );
}

function adaptDecoder(decodeBytes, convertResult = result => result) {
  return packets => packets.map(({bytes}) => convertResult(decodeBytes(bytes)));
}

function adaptProtocol(protocol, convertValues = values => values) {
  return packets =>
    decodePackets(protocol, packets).map(
      values => values && convertValues(values),
    );
}

function convertRates({wheelSpeedMs, cadence}) {
  return {speedMs: wheelSpeedMs, cadence};
}

function convertAntTargets({radarTargets}) {
  const targets = radarTargets.map((target, index) => ({
    index,
    threatLevel: target.isFast ? 2 : 1,
    distanceM: target.distanceM,
    closingSpeedMps: target.closingSpeedMs,
  }));
  return {targets};
}

const [, RESISTANCE_RANGE, POWER_RANGE] =
  FITNESS_MACHINE_CONTROL.capabilitySources;

/** Each takes the packets of a vector, and returns one result per packet. */
export const DECODERS = {
  'heart-rate': adaptDecoder(decodeHeartRate),
  battery: adaptProtocol(BATTERY),
  'device-information': adaptDecoder(decodeDeviceText, text => ({text})),
  'cycling-power': adaptDecoder(decodeCyclingPower),
  'cycling-power.rate': adaptProtocol(CYCLING_POWER, convertRates),
  'cycling-power.response': adaptDecoder(decodeZeroOffsetResponse),
  'csc.rate': adaptProtocol(SPEED_AND_CADENCE, convertRates),
  rsc: adaptDecoder(decodeRunningSpeed),
  'ftms.feature': adaptDecoder(decodeMachineFeatures, features => ({
    cadence: features.hasCadence,
    power: features.hasPower,
    resistanceTarget: features.modes.includes('resistance'),
    powerTarget: features.modes.includes('power'),
    simulation: features.modes.includes('grade'),
  })),
  'ftms.resistance-range': adaptDecoder(
    bytes => RESISTANCE_RANGE.readCapabilities(bytes).resistanceRange,
  ),
  'ftms.power-range': adaptDecoder(
    bytes => POWER_RANGE.readCapabilities(bytes).powerRangeW,
  ),
  'ftms.indoor-bike': adaptDecoder(decodeIndoorBikeData),
  'ftms.response': adaptDecoder(FITNESS_MACHINE_CONTROL.decodeResponse),
  'ftms.status': adaptDecoder(decodeMachineStatus),
  fec: adaptDecoder(decodeFecFrame),
  'radar.varia': adaptProtocol(GARMIN_VARIA, ({radarTargets}) => ({
    targets: radarTargets.map(target => ({
      ...target,
      speedRaw: 3.6 * (target.closingSpeedMs ?? 0),
    })),
  })),
  'radar.gardia': adaptProtocol(BRYTON_GARDIA, convertAntTargets),
  'radar.magene': adaptProtocol(MAGENE_RADAR, convertAntTargets),
  di2: adaptProtocol(SHIMANO_DI2, ({gears}) => gears),
  'tire.airspy': adaptProtocol(SKS_AIRSPY, values => ({
    ...values,
    pressureKpa: values.tirePressurePa / 1000,
  })),
  'tire.tpms-18-byte': adaptDecoder(decodeLongTpms, data => ({
    ...data,
    pressureKpa: data.tirePressurePa / 1000,
    alarm: data.alarmCode !== 0,
  })),
  'tire.tpms-br': adaptDecoder(decodeShortTpms),
  'activelook.control': adaptDecoder(decodeFlowControl, writeAllowed => ({
    writeAllowed,
  })),
};

export const ENCODERS = {
  'ftms.command': encodeMachineCommand,
  'fec.command': encodeFecFrame,
  'wahoo.command': encodeWahooCommand,
  'activelook.command': ({queryId = '', ...command}) =>
    encodeGlassesCommand(command, [...parseHex(queryId)]),
};
