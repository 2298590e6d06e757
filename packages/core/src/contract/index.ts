import type { ContractRouterClient } from '@orpc/contract';
import { accountsContract } from './accounts';
import { addressesContract } from './addresses';
import type { authContract } from './auth';
import { listingsContract } from './listings';
import { notificationsContract } from './notifications';
import { ordersContract } from './orders';
import { overviewContract } from './overview';
import { paymentsContract } from './payments';
import { reviewsContract } from './reviews';

export * from './accounts';
export * from './addresses';
export * from './auth';
export * from './listings';
export * from './media';
export * from './notifications';
export * from './orders';
export * from './overview';
export * from './payments';
export * from './reviews';
export { type ContractSchema, type Page, readRequest } from './route';

export const API_PREFIX = '/api/v1';

export const contract = {
  overview: overviewContract,
  accounts: accountsContract,
  addresses: addressesContract,
  listings: listingsContract,
  orders: ordersContract,
  reviews: reviewsContract,
  payments: paymentsContract,
  notifications: notificationsContract,
};

export type Api = ContractRouterClient<typeof contract>;
export type AuthApi = ContractRouterClient<typeof authContract>;
