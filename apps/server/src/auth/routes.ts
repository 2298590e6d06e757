import { implement } from '@orpc/server';
import { type Backend, createUser, newId, transact } from '@tackle/backend';
import { authContract, Refusal } from '@tackle/core';
import { hashPassword, passwordMatches, type ScryptCost } from './passwords';
import type { Sessions } from './sessions';
import { authDb } from './tables';

export function authRoutes(backend: Backend, sessions: Sessions, passwordCost: ScryptCost) {
  const auth = implement(authContract);
  return auth.router({
    signUp: auth.signUp.handler(async ({ input: { username, password } }) => {
      const subject = newId(backend);
      const passwordHash = await hashPassword(password, passwordCost);
      await transact(backend, async (tx) => {
        await authDb(tx.db)
          .insertInto('credentials')
          .values({ subject, username, passwordHash })
          .onConflict((conflict) => conflict.column('username').doNothing())
          .returning('subject')
          .executeTakeFirstOrThrow(() => new Refusal('USERNAME_TAKEN'));
        await createUser(tx, subject);
      });
      return sessions.start(subject);
    }),

    signIn: auth.signIn.handler(async ({ input: { username, password } }) => {
      const account = await authDb(backend.db)
        .selectFrom('credentials')
        .select(['subject', 'passwordHash'])
        .where('username', '=', username)
        .executeTakeFirst();
      // An unknown username takes as long as a wrong password.
      if (!account) await hashPassword(password, passwordCost);
      if (!account || !(await passwordMatches(password, account.passwordHash))) throw new Refusal('WRONG_CREDENTIALS');
      return sessions.start(account.subject);
    }),

    refresh: auth.refresh.handler(({ input }) => sessions.refresh(input.refreshToken)),

    signOut: auth.signOut.handler(async ({ input }) => {
      await sessions.end(input.refreshToken);
      return { ok: true };
    }),
  });
}
