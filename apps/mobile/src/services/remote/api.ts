import { type Api, contract, createHttpClient } from '@tackle/core';
import { sender, serverUrl } from './server';
import { session } from './session';

export const api: Api = createHttpClient(contract, serverUrl, {
  fetch: async (request) => session.authorized(await sender(request)),
});
