import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {runTask} from '../../device/runTask';
import {GPX_MIME_TYPE} from '../../domain/formats/gpx/gpxFormat';
import {writeRouteGpx} from '../../domain/formats/gpx/writeRouteGpx';
import {reverseRoute} from '../../domain/routes/analyzeRoute';
import type {Route} from '../../domain/routes/route';
import {useRuntime} from '../../hooks/useRuntime';
import {formatCue} from '../../i18n/formatCue';
import {shareExportFile} from '../../storage/shareExportFile';

interface RouteActions {
  renameRoute(name: string): void;
  editRoute(): void;
  addReversedRoute(): void;
  exportRoute(): void;
  deleteRoute(): void;
}

/** Each action reports its failure in a toast. */
export function useRouteActions(
  routeId: string,
  onDeleted?: () => void,
): RouteActions {
  const {t} = useTranslation(['routes', 'files']);
  const navigation = useNavigation();
  const {device, repositories, routes} = useRuntime();

  function reportFailure(action: Promise<void>, message: string): void {
    action.catch(error => {
      device.logger.logError(`An action on routeId ${routeId} failed`, error);
      showToast('error', message);
    });
  }

  async function loadRoute(): Promise<Route> {
    const route = await repositories.routes.findRoute(routeId);
    if (route === undefined) {
      throw new RangeError(`No route has routeId ${routeId}`);
    }
    return route;
  }

  async function editRoute(): Promise<void> {
    const {name, routingProfile, plan} = await loadRoute();
    if (plan) {
      navigation.navigate('RouteBuilder', {
        ...plan,
        routeId,
        name,
        routingProfile,
      });
    }
  }

  async function addReversedRoute(): Promise<void> {
    const route = await loadRoute();
    const name = t('reversedName', {name: route.name});
    const draft = await runTask(reverseRoute(route, name), device.clock);
    navigation.navigate('RouteDetail', {routeId: await routes.addRoute(draft)});
    showToast('success', t('reversed'));
  }

  async function exportRoute(): Promise<void> {
    const route = await loadRoute();
    await shareExportFile(device, {
      title: route.name,
      extension: 'gpx',
      mimeType: GPX_MIME_TYPE,
      chunks: await runTask(writeRouteGpx(route, formatCue), device.clock),
    });
  }

  async function deleteRoute(): Promise<void> {
    await routes.deleteRoute(routeId);
    showToast('success', t('delete.success'));
    onDeleted?.();
  }

  return {
    renameRoute: name =>
      reportFailure(routes.renameRoute(routeId, name), t('saveFailed')),
    editRoute: () => reportFailure(editRoute(), t('detail.loadFailed')),
    addReversedRoute: () => reportFailure(addReversedRoute(), t('saveFailed')),
    exportRoute: () => reportFailure(exportRoute(), t('files:exportFailed')),
    deleteRoute: () => reportFailure(deleteRoute(), t('delete.failure')),
  };
}
