import { createHash, createHmac, randomBytes } from 'node:crypto';
import { type Backend, newId } from '@tackle/backend';
import { DAY_MS, MINUTE_MS, Refusal, type Tokens } from '@tackle/core';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Keys } from '../keys';
import { authDb } from './tables';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const IDLE_SESSION_LIFE_MS = 90 * DAY_MS;

export interface Session {
  id: string;
  subject: string;
}

const hashOf = (refreshToken: string) => createHash('sha256').update(refreshToken).digest('base64url');

export type Sessions = ReturnType<typeof createSessions>;

export function createSessions(backend: Backend, keys: Keys, onEnd: (sessionId: string) => void) {
  const db = authDb(backend.db);
  // Only the signature check is cached. Whether the session still exists is asked every time.
  const verified = new LRUCache<string, { sessionId: string; expiresAt: number }>({ max: 20_000 });

  async function tokensFor({ id, subject }: Session, refreshToken: string): Promise<Tokens> {
    const accessToken = await new SignJWT({ sid: id })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(subject)
      .setExpirationTime(new Date(backend.now() + ACCESS_LIFE_MS))
      .sign(keys.accessToken);
    return { accessToken, expiresInMs: ACCESS_LIFE_MS, refreshToken };
  }

  async function claimsOf(accessToken: string) {
    const known = verified.get(accessToken);
    if (known) return known;
    const options = { algorithms: ['HS256'], currentDate: new Date(backend.now()) };
    const result = await jwtVerify<{ sid: string; exp: number }>(accessToken, keys.accessToken, options).catch(
      () => null,
    );
    if (!result) return undefined;
    const claims = { sessionId: result.payload.sid, expiresAt: result.payload.exp * 1000 };
    verified.set(accessToken, claims);
    return claims;
  }

  return {
    async start(subject: string): Promise<Tokens> {
      const now = backend.now();
      const session = { id: newId(backend), subject };
      const refreshToken = randomBytes(32).toString('base64url');
      await db.deleteFrom('sessions').where('subject', '=', subject).where('expiresAt', '<=', now).execute();
      await db
        .insertInto('sessions')
        .values({
          ...session,
          refreshHash: hashOf(refreshToken),
          createdAt: now,
          expiresAt: now + IDLE_SESSION_LIFE_MS,
        })
        .execute();
      return tokensFor(session, refreshToken);
    },

    /**
     * Each refresh token derives from the last, which stays valid until its successor is used.
     * So a retry after a lost reply, or a second tab, gets the same successor and is not signed out.
     */
    async refresh(refreshToken: string): Promise<Tokens> {
      const now = backend.now();
      const successor = createHmac('sha256', keys.refreshToken).update(refreshToken).digest('base64url');
      const hash = hashOf(refreshToken);
      const session = await db
        .updateTable('sessions')
        .set({ previousRefreshHash: hash, refreshHash: hashOf(successor), expiresAt: now + IDLE_SESSION_LIFE_MS })
        .where((eb) => eb.or([eb('refreshHash', '=', hash), eb('previousRefreshHash', '=', hash)]))
        .where('expiresAt', '>', now)
        .returning(['id', 'subject'])
        .executeTakeFirstOrThrow(() => new Refusal('UNAUTHORIZED'));
      return tokensFor(session, successor);
    },

    async end(refreshToken: string): Promise<void> {
      const hash = hashOf(refreshToken);
      const session = await db
        .deleteFrom('sessions')
        .where((eb) => eb.or([eb('refreshHash', '=', hash), eb('previousRefreshHash', '=', hash)]))
        .returning('id')
        .executeTakeFirst();
      if (session) onEnd(session.id);
    },

    async verify(accessToken: string): Promise<Session> {
      const claims = await claimsOf(accessToken);
      if (!claims || claims.expiresAt <= backend.now()) throw new Refusal('UNAUTHORIZED');
      return db
        .selectFrom('sessions')
        .select(['id', 'subject'])
        .where('id', '=', claims.sessionId)
        .executeTakeFirstOrThrow(() => new Refusal('UNAUTHORIZED'));
    },
  };
}
