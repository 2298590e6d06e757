export { countUnread, notify } from './inbox';
export { notificationsRoutes } from './routes';
