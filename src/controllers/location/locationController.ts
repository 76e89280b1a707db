import {observeStore} from '../../core/observeStore';
import {
  type GpsStatus,
  selectGpsStatus,
  selectPermissions,
  updateDeviceStatus,
} from '../../core/slices/deviceStatus.slice';
import type {CancelTimer} from '../../device/clock';
import {Emitter, type Listener, type Unsubscribe} from '../../device/emitter';
import type {LocationEvent} from '../../device/location';
import type {Fix} from '../../domain/recording/fix';
import type {ControllerContext} from '../controllerContext';
import type {PermissionController} from '../permissions/permissionController';

const READY_ACCURACY_M = 25;
const SIGNAL_TIMEOUT_MS = 10_000;

/** Shares the single location watch, which runs while anyone is subscribed. */
export class LocationController {
  private readonly fixes = new Emitter<Fix>();
  private lastFix?: Fix;
  private clearWatch?: Unsubscribe;
  private cancelSignalTimeout?: CancelTimer;

  constructor(
    private readonly context: ControllerContext,
    private readonly permissions: PermissionController,
  ) {
    observeStore(
      context.store,
      state => selectPermissions(state).location,
      () => this.updateWatch(),
    );
  }

  /** Returns the newest fix of this process, however old it is. */
  getLastFix(): Fix | undefined {
    return this.lastFix;
  }

  subscribe(listener: Listener<Fix>): Unsubscribe {
    const unsubscribe = this.fixes.subscribe(listener);
    this.updateWatch();
    return () => {
      unsubscribe();
      this.updateWatch();
    };
  }

  private updateWatch(): void {
    const {device, store} = this.context;
    // On Android, a watch that starts without the permission never reports.
    const isGranted =
      selectPermissions(store.getState()).location === 'granted';
    if (isGranted && this.fixes.hasListeners()) {
      this.clearWatch ??= device.location.watchLocation(event =>
        this.handleEvent(event),
      );
    } else {
      this.stopWatch();
      this.setStatus('searching');
    }
  }

  private stopWatch(): void {
    this.cancelSignalTimeout?.();
    this.clearWatch?.();
    this.clearWatch = undefined;
  }

  private handleEvent(event: LocationEvent): void {
    if (event.type === 'fix') {
      this.lastFix = event.fix;
      this.setStatus(
        event.fix.accuracyM <= READY_ACCURACY_M ? 'ready' : 'weak',
      );
      this.setSignalTimeout(() => this.setStatus('searching'));
      this.fixes.emit(event.fix);
    } else if (event.cause === 'disabled') {
      this.setStatus('disabled');
      // A watch that failed to start does not recover when location is switched on.
      this.setSignalTimeout(() => {
        this.stopWatch();
        this.updateWatch();
      });
    } else if (event.cause === 'permissionDenied') {
      // In the background, this is the only sign of a revoked permission.
      this.permissions.refreshStatuses();
    }
  }

  private setSignalTimeout(callback: () => void): void {
    this.cancelSignalTimeout?.();
    this.cancelSignalTimeout = this.context.device.clock.setTimeout(
      callback,
      SIGNAL_TIMEOUT_MS,
    );
  }

  private setStatus(gpsStatus: GpsStatus): void {
    const {store} = this.context;
    if (gpsStatus !== selectGpsStatus(store.getState())) {
      store.dispatch(updateDeviceStatus({gpsStatus}));
    }
  }
}
