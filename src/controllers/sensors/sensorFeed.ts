import {selectActiveBike} from '../../core/slices/bikes.slice';
import {
  appendMeasurement,
  EMPTY_MEASUREMENT_STREAM,
  type MeasurementStream,
  readCurrentValues,
  type StreamConditions,
} from '../../domain/sensors/measurementStream';
import type {Protocol} from '../../domain/sensors/protocol';
import {PROTOCOLS} from '../../domain/sensors/protocols';
import {
  listSuppliedRoles,
  type SensorValues,
} from '../../domain/sensors/sensorValues';
import type {ControllerContext} from '../controllerContext';
import {SensorRecord} from './sensorRecord';

/** Decodes the packets of one device and holds its current values. */
export class SensorFeed {
  readonly record: SensorRecord;
  private readonly streams = new Map<Protocol, MeasurementStream>();
  private lastPacketMs?: number;

  constructor(
    private readonly context: ControllerContext,
    sensorId: string,
    private readonly onValues: (values: SensorValues) => void,
  ) {
    this.record = new SensorRecord(context, sensorId);
  }

  handlePacket(protocol: Protocol, bytes: Uint8Array): void {
    const conditions = this.getConditions();
    const previous = this.streams.get(protocol) ?? EMPTY_MEASUREMENT_STREAM;
    const measurement = protocol.readMeasurement?.(
      {bytes, timeMs: conditions.timeMs},
      previous.lastMeasurement,
    );
    if (measurement === undefined) {
      return;
    }
    const stream = appendMeasurement(previous, measurement, conditions);
    this.streams.set(protocol, stream);
    this.lastPacketMs = conditions.timeMs;
    const values = readCurrentValues(stream, conditions);
    this.record.setBatteryLevel(values.batteryPct);
    this.record.addRoles(listSuppliedRoles(values));
    this.onValues(values);
  }

  /** If several protocols supply a value, the preferred protocol wins. */
  readValues(): SensorValues {
    const conditions = this.getConditions();
    return PROTOCOLS.reduceRight<SensorValues>((values, protocol) => {
      const stream = this.streams.get(protocol);
      return stream
        ? Object.assign(values, readCurrentValues(stream, conditions))
        : values;
    }, {});
  }

  getReadingAgeS(): number | undefined {
    return this.lastPacketMs === undefined
      ? undefined
      : (this.getConditions().timeMs - this.lastPacketMs) / 1000;
  }

  clearValues(): void {
    this.streams.clear();
  }

  private getConditions(): StreamConditions {
    const {device, store} = this.context;
    const {wheelCircumferenceM} = selectActiveBike(store.getState());
    return {timeMs: device.clock.getMonotonicMs(), wheelCircumferenceM};
  }
}
