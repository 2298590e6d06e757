import { remoteServices } from './remote';

export const { api, auth, notifier, media } = remoteServices;
