import {selectFoundDevice} from '../../core/slices/pairing.slice';
import {
  addSensor,
  selectSensor,
  updateSensor,
} from '../../core/slices/sensors.slice';
import type {GattClient} from '../../device/bluetooth';
import {
  decodePowerSide,
  POWER_FEATURE,
  POWER_LOCATION,
} from '../../domain/sensors/protocols/cyclingPower';
import {
  decodeDeviceText,
  DEVICE_INFORMATION_CHARACTERISTICS,
} from '../../domain/sensors/protocols/deviceInformation';
import {
  type Sensor,
  type SensorType,
  sortRoles,
} from '../../domain/sensors/sensor';
import type {ControllerContext} from '../controllerContext';
import {readOptionalValue} from './readOptionalValue';

/** Stores what a device reveals about itself. Its first role completes the pairing. */
export class SensorRecord {
  /** Kept for a device that reveals them before it has a role. */
  private details: Partial<Sensor> = {};

  constructor(
    private readonly context: ControllerContext,
    private readonly sensorId: string,
  ) {}

  addRoles(newRoles: SensorType[]): void {
    const {store} = this.context;
    const sensor = selectSensor(store.getState(), this.sensorId);
    const knownRoles = sensor?.roles ?? [];
    if (newRoles.every(role => knownRoles.includes(role))) {
      return;
    }
    const roles = sortRoles([...knownRoles, ...newRoles]);
    if (sensor) {
      store.dispatch(updateSensor({id: sensor.id, roles, type: roles[0]}));
    } else {
      this.completePairing(roles);
    }
  }

  setBatteryLevel(batteryPct: number | undefined): void {
    if (batteryPct !== undefined && batteryPct !== this.details.batteryPct) {
      this.saveDetails({batteryPct});
    }
  }

  updateLastSeen(): void {
    this.saveDetails({lastSeen: this.getTimestamp()});
  }

  async readDeviceInformation(gatt: GattClient): Promise<void> {
    const entries = Object.entries(DEVICE_INFORMATION_CHARACTERISTICS);
    for (const [field, characteristic] of entries) {
      const bytes = await readOptionalValue(gatt, characteristic);
      if (bytes) {
        this.saveDetails({[field]: decodeDeviceText(bytes)});
      }
    }
  }

  async readPowerSide(gatt: GattClient): Promise<void> {
    const location = await readOptionalValue(gatt, POWER_LOCATION);
    const features = await readOptionalValue(gatt, POWER_FEATURE);
    if (location && features) {
      this.saveDetails({powerSide: decodePowerSide(features, location)});
    }
  }

  private completePairing(roles: SensorType[]): void {
    const {store} = this.context;
    const device = selectFoundDevice(store.getState(), this.sensorId);
    if (device?.status === 'connecting') {
      const {status, ...identity} = device;
      const lastSeen = this.getTimestamp();
      store.dispatch(
        addSensor({
          ...identity,
          ...this.details,
          roles,
          type: roles[0],
          lastSeen,
        }),
      );
    }
  }

  private saveDetails(details: Partial<Sensor>): void {
    this.details = {...this.details, ...details};
    this.context.store.dispatch(updateSensor({...details, id: this.sensorId}));
  }

  private getTimestamp(): string {
    return new Date(this.context.device.clock.getTimeMs()).toISOString();
  }
}
