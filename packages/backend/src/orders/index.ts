export { acceptsPaymentClaim } from './money-view';
export { applyMove, lockOrder, type OrderRow, partyOf } from './process';
export { placeAgain, reorderableIds } from './reordering';
export { ordersRoutes } from './routes';
export { sweepOverdueOrders } from './sweep';
export { countWaitingOrders, getOrder, orderCards, titleOf } from './views';
