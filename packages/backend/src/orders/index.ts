export { applyMove, lockOrder, type OrderRow, partyOf } from './process';
export { ordersRoutes } from './routes';
export { sweepOverdueOrders } from './sweep';
export { countWaitingOrders, getOrder, orderCards } from './views';
