import type { Db, Migration } from '@tackle/backend';

/** Kept apart from `users`, so that no marketplace query can reach a username or a hash. */
type AuthTables = {
  credentials: { subject: string; username: string; passwordHash: string };
  sessions: {
    id: string;
    subject: string;
    refreshHash: string;
    previousRefreshHash: string | null;
    createdAt: number;
    rotatedAt: number;
    expiresAt: number;
  };
};

export const authDb = (db: Db) => db.withTables<AuthTables>();

export const authMigrations: Record<string, Migration> = {
  '0003-auth': () => [
    `create table credentials (subject text primary key, username text not null unique, "passwordHash" text not null)`,
    `create table sessions (
      id text primary key,
      subject text not null references credentials (subject),
      "refreshHash" text not null,
      "previousRefreshHash" text,
      "rotatedAt" bigint not null,
      "createdAt" bigint not null,
      "expiresAt" bigint not null)`,
    'create index "sessionsOfSubject" on sessions (subject)',
  ],
};
