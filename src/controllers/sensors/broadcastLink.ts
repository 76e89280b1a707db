import type {Listener, Unsubscribe} from '../../device/emitter';
import type {Advertisement} from '../../domain/sensors/gatt';
import {identifyDevice} from '../../domain/sensors/protocols';
import type {
  ConnectionStatus,
  SensorIdentity,
} from '../../domain/sensors/sensor';
import {suppliesRole} from '../../domain/sensors/sensorValues';
import type {ControllerContext} from '../controllerContext';
import {SensorFeed} from './sensorFeed';
import type {SensorEvent, SensorLink} from './sensorLink';
import type {SharedScan} from './sharedScan';

/** Listens for a device that sends its values in advertisements. */
export class BroadcastLink implements SensorLink {
  readonly feed: SensorFeed;
  readonly closeLink: Unsubscribe;

  constructor(
    context: ControllerContext & {scan: SharedScan},
    private readonly identity: SensorIdentity,
    emitEvent: Listener<SensorEvent>,
  ) {
    this.feed = new SensorFeed(context, identity.id, values =>
      emitEvent({type: 'measured', sensorId: identity.id, values}),
    );
    this.closeLink = context.scan.subscribe('balanced', event => {
      if (
        event.type === 'advertisement' &&
        event.advertisement.deviceId === identity.id
      ) {
        this.handleAdvertisement(event.advertisement);
      }
    });
  }

  getStatus(): ConnectionStatus {
    const hasReading = suppliesRole(this.feed.readValues(), this.identity.type);
    return hasReading ? 'connected' : 'searching';
  }

  private handleAdvertisement(advertisement: Advertisement): void {
    const protocol = identifyDevice(advertisement)?.protocol;
    if (protocol === undefined) {
      return;
    }
    if (this.getStatus() === 'searching') {
      this.feed.record.updateLastSeen();
    }
    this.feed.handlePacket(protocol, advertisement.manufacturerData);
  }
}
