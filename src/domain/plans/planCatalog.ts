import type {Plan} from './plan';
import {RIDE_PLANS} from './ridePlans';
import {RUN_PLANS} from './runPlans';

export const PLAN_CATALOG: readonly Plan[] = [...RIDE_PLANS, ...RUN_PLANS];

export function getPlan(planId: string): Plan {
  const plan = PLAN_CATALOG.find(({id}) => id === planId);
  if (plan === undefined) {
    throw new RangeError(`planId must be in PLAN_CATALOG, received ${planId}`);
  }
  return plan;
}
