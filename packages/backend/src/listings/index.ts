export { listingsRoutes } from './routes';
export { reserveUnit, setUnitStatus } from './units';
