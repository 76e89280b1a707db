import {setOfflineArea} from '../../core/slices/offlineAreas.slice';
import type {OfflineArea} from '../../domain/offlineMaps/offlineArea';
import type {ControllerContext} from '../controllerContext';

/** A failed write is only logged: after a restart, the download repeats the parts since the last one. */
export function saveArea(
  {device, repositories, store}: ControllerContext,
  area: OfflineArea,
): Promise<void> {
  store.dispatch(setOfflineArea(area));
  return repositories.offlineAreas
    .updateArea(area)
    .catch(error =>
      device.logger.logError('Saving an offline area failed', error),
    );
}
