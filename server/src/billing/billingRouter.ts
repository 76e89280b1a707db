import {Router} from 'express';
import {object, string} from 'yup';
import {receiptSchema} from '../../../contract/billing';
import {AccountRepository} from '../accounts/accountRepository';
import {
  getAccount,
  limitByAccount,
  requireAccount,
} from '../accounts/authentication';
import type {ServerDependencies} from '../dependencies';
import {parseInput} from '../http/parseInput';
import {limitByIpAddress, type RateLimit} from '../http/rateLimit';
import {SubscriptionService} from './subscriptionService';

const RECEIPTS_PER_ACCOUNT: RateLimit = {
  name: 'receiptsPerAccount',
  maxRequestCount: 30,
  windowS: 600,
};
const NOTIFICATIONS_PER_IP_ADDRESS: RateLimit = {
  name: 'notificationsPerIpAddress',
  maxRequestCount: 600,
  windowS: 60,
};

const notificationSchema = object({signedPayload: string().required()});

export function createBillingRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  const accounts = new AccountRepository(dependencies);
  const services = {
    appStore: new SubscriptionService(dependencies, 'appStore'),
    googlePlay: new SubscriptionService(dependencies, 'googlePlay'),
  };

  router.post(
    '/billing/verify',
    requireAccount(dependencies),
    limitByAccount(dependencies, RECEIPTS_PER_ACCOUNT),
    async (request, response) => {
      const {store, receipt} = parseInput(receiptSchema, request.body);
      const accountId = getAccount(response).id;
      await services[store].redeemReceipt(receipt, accountId);
      response.json(await accounts.getAccount(accountId));
    },
  );

  router.post(
    '/billing/app-store/notifications',
    limitByIpAddress(dependencies, NOTIFICATIONS_PER_IP_ADDRESS),
    async (request, response) => {
      const {signedPayload} = parseInput(notificationSchema, request.body);
      await services.appStore.applyNotification(signedPayload);
      response.status(204).end();
    },
  );

  return router;
}
