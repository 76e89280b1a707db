import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import type {RouteController} from '../routes/routeController';
import type {TrainerController} from '../sensors/trainerController';
import {announceGuidance} from './announceGuidance';
import {GuidanceController} from './guidanceController';
import {simulateRouteGrade} from './simulateRouteGrade';
import {simulateRouteSpeed} from './simulateRouteSpeed';

interface Controllers extends BaseControllers {
  routes: RouteController;
  trainer: TrainerController;
}

export function startGuidance(
  context: ControllerContext,
  controllers: Controllers,
): GuidanceController {
  const {audio, recorder, routes, trainer} = controllers;
  const guidance = new GuidanceController(context, controllers, routes);
  announceGuidance(context, guidance, audio);
  simulateRouteGrade(context, {guidance, recorder, trainer});
  simulateRouteSpeed(context, guidance, recorder);
  return guidance;
}
