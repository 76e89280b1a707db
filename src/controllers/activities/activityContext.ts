import type {ControllerContext} from '../controllerContext';
import type {ActivityController} from './activityController';

export interface ActivityContext extends ControllerContext {
  activities: ActivityController;
}
