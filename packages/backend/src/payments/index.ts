export { countUnmatched } from './queue';
export { paymentsRoutes } from './routes';
