import type { Backend, CallContext } from '@tackle/backend';
import { Refusal } from '@tackle/core';
import type { FastifyRequest } from 'fastify';
import type { ScryptCost } from './auth/passwords';
import type { Sessions } from './auth/sessions';
import type { Hub } from './live/hub';
import type { PhotoStore } from './photos/store';

/** The parts of a running server that its routes share. */
export interface Host {
  backend: Backend;
  sessions: Sessions;
  photos: PhotoStore;
  hub: Hub;
  passwordCost: ScryptCost;
}

export function callContextOf(
  { backend, sessions }: Host,
  { headers: { authorization } }: FastifyRequest,
): CallContext {
  return {
    backend,
    async authenticate() {
      if (authorization === undefined) return null;
      const accessToken = /^bearer +(\S+)$/i.exec(authorization)?.[1];
      if (!accessToken) throw new Refusal('UNAUTHORIZED');
      return (await sessions.verify(accessToken)).subject;
    },
  };
}
