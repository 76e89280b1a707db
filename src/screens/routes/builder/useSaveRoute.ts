import {useNavigation} from '@react-navigation/native';
import {type RefObject, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/Toast';
import type {RouteDraft} from '../../../domain/routes/analyzeRoute';
import type {EditableRoute} from '../../../domain/routes/routePlan';
import {useRuntime} from '../../../hooks/useRuntime';
import type {RootScreenProps} from '../../../navigation/types';
import type {PlannedRoute} from './usePlannedRoute';

interface RouteSaving {
  /** Stores the route and opens its detail screen. */
  saveRoute(name: string): Promise<void>;
  isSavedRef: RefObject<boolean>;
}

export function useSaveRoute(
  plannedRoute: PlannedRoute,
  editedRoute?: EditableRoute,
): RouteSaving {
  const {t} = useTranslation('routes');
  const navigation =
    useNavigation<RootScreenProps<'RouteBuilder'>['navigation']>();
  const {device, routes} = useRuntime();
  const isSavedRef = useRef(false);

  /** Straight lines never replace a route that follows roads. */
  function storeDraft(draft: RouteDraft): Promise<string> {
    return editedRoute && (draft.plan?.isSnapped || !editedRoute.isSnapped)
      ? routes.replaceRoute(editedRoute.routeId, draft)
      : routes.addRoute(draft);
  }

  async function saveRoute(name: string): Promise<void> {
    try {
      const routeId = await storeDraft(await plannedRoute.createDraft(name));
      isSavedRef.current = true;
      navigation.popTo('RouteDetail', {routeId});
    } catch (error) {
      device.logger.logError('Saving a built route failed', error);
      showToast('error', t('saveFailed'));
    }
  }

  return {saveRoute, isSavedRef};
}
