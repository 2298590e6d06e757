import { once } from 'node:events';
import { rm, stat } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { API_PREFIX } from '@tackle/core';
import { expect } from 'vitest';
import { PASSWORD } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { call } from '../../../testkit/raw-http';
import { test } from '../../../testkit/server-test';
import { saleAt } from '../../../testkit/trade';

const LIVE = { PROMPTPAY_ID: '081-234-5678' };

test('test mode names an ID that cannot be paid, and simulates through real matching', async ({ openMarket }) => {
  const market = await openMarket();
  const { buyer, seller, id, order } = await saleAt(market, 'awaiting_payment');
  expect(await market.guest.overview.site({})).toMatchObject({ mode: 'test', payeeId: '0000000000000' });
  expect(order.qrPayload).toContain('02130000000000000');

  expect(await outcomeOf(seller.api.payments.simulate({ id }))).toBe('FORBIDDEN');
  expect(await buyer.api.payments.simulate({ id })).toMatchObject({ state: 'paid' });
  expect(await (await market.staff()).api.books.balances({})).toMatchObject({ escrowSatang: 125_000 });
});

test('live mode names the receiving ID and has no simulation', async ({ openMarket }) => {
  const market = await openMarket({ settings: LIVE });
  const { buyer, id, order } = await saleAt(market, 'awaiting_payment');

  expect(await market.guest.overview.site({})).toMatchObject({ mode: 'live', payeeId: '0812345678' });
  expect(order.qrPayload).toContain('01130066812345678');
  expect(await outcomeOf(buyer.api.payments.simulate({ id }))).toBe('NOT_FOUND');
});

test('a biller ID alone means live mode, with the reference as ref1', async ({ openMarket }) => {
  const market = await openMarket({ settings: { PROMPTPAY_BILLER_ID: '010555012345601' } });
  const { order } = await saleAt(market, 'awaiting_payment');

  expect(await market.guest.overview.site({})).toMatchObject({ mode: 'live' });
  expect(order.qrPayload).toContain(`01150105550123456010210${order.payRef}`);
});

test.for([
  { mode: 'test', own: {}, other: LIVE },
  { mode: 'live', own: LIVE, other: {} },
])('a database made in $mode mode refuses the other', async ({ mode, own, other }, { storage, openMarket }) => {
  await (await openMarket({ storage, settings: own })).close();

  await expect(openMarket({ storage, settings: other })).rejects.toThrow(`made in ${mode} mode`);
  expect(await (await openMarket({ storage, settings: own })).guest.overview.site({})).toMatchObject({ mode });
});

test('a generated key is private, outlives a restart and cannot be swapped', async ({ storage, openMarket }) => {
  const first = await openMarket({ storage });
  const user = await first.signUp();
  const keyFile = join(first.dataDir, 'secret.key');
  await first.close();
  expect((await stat(keyFile)).mode & 0o077).toBe(0);

  const second = await openMarket({ storage });
  expect(await call(second, 'GET /me', { as: user })).toMatchObject({ status: 200, body: { id: user.id } });
  await second.close();

  await expect(openMarket({ storage, settings: { SECRET_KEY: 'x'.repeat(32) } })).rejects.toThrow(
    /^SECRET_KEY.*not the key/,
  );
  await rm(keyFile);
  await expect(openMarket({ storage })).rejects.toThrow(/^SECRET_KEY is not set/);
});

test('a database made with SECRET_KEY needs that key', async ({ storage, openMarket }) => {
  const withKey = (SECRET_KEY: string) => openMarket({ storage, settings: { SECRET_KEY } });
  await (await withKey('a'.repeat(32))).close();

  await expect(withKey('b'.repeat(32))).rejects.toThrow(/^SECRET_KEY.*not the key/);
  await expect(withKey('')).rejects.toThrow(/^SECRET_KEY is not set/);
  expect((await fetch(`${(await withKey('a'.repeat(32))).url}/healthz`)).status).toBe(200);
});

test('a port, folder or database that cannot be used is named', async ({ market, openMarket }) => {
  const { port } = new URL(market.url);
  const underAFile = join(market.dataDir, 'secret.key', 'data');
  const noDatabase = `postgres:///tackle?host=${encodeURIComponent(market.dataDir)}`;

  await expect(openMarket({ settings: { PORT: port } })).rejects.toThrow(/^HOST and PORT cannot be used/);
  await expect(openMarket({ settings: { DATA_DIR: underAFile } })).rejects.toThrow(/^DATA_DIR cannot be used/);
  await expect(openMarket({ settings: { DATABASE_URL: noDatabase } })).rejects.toThrow(/^DATABASE_URL cannot be used/);
});

test('closing answers a request that is under way, and then drops its connection', async ({ openMarket }) => {
  const market = await openMarket();
  const agent = new Agent({ keepAlive: true });
  const upload = request(`${market.url}${API_PREFIX}/auth/sign-up`, {
    method: 'POST',
    agent,
    headers: { expect: '100-continue' },
  });
  await once(upload, 'continue');

  const closing = market.close();
  await expect
    .poll(() =>
      fetch(`${market.url}/healthz`).then(
        () => 'open',
        () => 'shut',
      ),
    )
    .toBe('shut');
  upload.end(JSON.stringify({ username: 'last-in', password: PASSWORD }));

  const [reply] = await once(upload, 'response');
  reply.resume();
  expect(reply).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
  await closing;
});
