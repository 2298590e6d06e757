export { needsPayoutMethod } from './methods';
export { owePayout, oweRefund, oweReturn } from './owing';
export { countToPay } from './queue';
export { disbursementsRoutes, payoutsRoutes } from './routes';
export { disbursementsFrom } from './views';
