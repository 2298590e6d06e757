import { createHash, timingSafeEqual } from 'node:crypto';
import type { Backend, CallContext } from '@tackle/backend';
import type { FastifyRequest } from 'fastify';
import { passwordMatches, type ScryptCost } from './auth/passwords';
import type { Sessions } from './auth/sessions';
import { authDb } from './auth/tables';
import type { Hub } from './live/hub';
import type { PhotoStore } from './photos/store';

/** The parts of a running server that its routes share. */
export interface Host {
  backend: Backend;
  sessions: Sessions;
  photos: PhotoStore;
  hub: Hub;
  passwordCost: ScryptCost;
  bankFeedToken?: string;
}

const digestOf = (text: string) => createHash('sha256').update(text).digest();

export const isFeedSecret = ({ bankFeedToken }: Host, given = ''): boolean =>
  bankFeedToken !== undefined && timingSafeEqual(digestOf(given), digestOf(bankFeedToken));

export function callContextOf(host: Host, { headers: { authorization } }: FastifyRequest): CallContext {
  const { backend, sessions } = host;
  const bearer = /^bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  const subject = async () => (await sessions.verify(bearer ?? '')).subject;
  return {
    backend,
    authenticate: async () => (authorization === undefined ? null : subject()),
    async isPassword(password) {
      const account = authDb(backend.db)
        .selectFrom('credentials')
        .select('passwordHash')
        .where('subject', '=', await subject());
      return passwordMatches(password, (await account.executeTakeFirstOrThrow()).passwordHash);
    },
    isBankFeed: () => isFeedSecret(host, bearer),
  };
}
