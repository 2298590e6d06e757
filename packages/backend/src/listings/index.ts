export { listingsRoutes } from './routes';
export type { Product } from './shelf';
export { reserveUnit, setUnitStatus } from './units';
