import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** An empty data folder and, on PostgreSQL, an empty database. */
export interface Storage {
  settings: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function administer(postgresUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createStorage(postgresUrl?: string): Promise<Storage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'tackle-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { settings: { DATA_DIR }, remove: removeFolder };

  const name = `tackle_test_${randomBytes(8).toString('hex')}`;
  await administer(postgresUrl, `create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    settings: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await administer(postgresUrl, `drop database ${name}`);
      await removeFolder();
    },
  };
}
