import {SubscriptionService} from './billing/subscriptionService';
import {deleteExpiredRows} from './database/deleteExpiredRows';
import type {ServerDependencies} from './dependencies';
import {scheduleJob} from './scheduleJob';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;
const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

export function scheduleMaintenance(dependencies: ServerDependencies): void {
  const googlePlay = new SubscriptionService(dependencies, 'googlePlay');
  scheduleJob(dependencies, {
    name: 'deletion of expired rows',
    intervalMs: CLEANUP_INTERVAL_MS,
    runJob: () => deleteExpiredRows(dependencies),
  });
  // Google sends notifications only through its hosted Pub/Sub, so the server polls.
  scheduleJob(dependencies, {
    name: 'refresh of Google Play subscriptions',
    intervalMs: REFRESH_INTERVAL_MS,
    runJob: () => googlePlay.refreshDueSubscriptions(),
  });
}
