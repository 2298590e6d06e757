import { API_PREFIX, MINUTE_MS } from '@tackle/core';
import { readSettings, startServer } from '@tackle/server';
import { sql } from 'kysely';
import pino from 'pino';
import { expect } from 'vitest';
import { feedTransfer, WITH_FEED } from '../../../testkit/bank';
import { outcomeOf } from '../../../testkit/outcomes';
import { call } from '../../../testkit/raw-http';
import { test } from '../../../testkit/server-test';
import { saleAt, transferOf } from '../../../testkit/trade';

const BILLER_ID = '010555012345601';
const settings = { ...WITH_FEED, PROMPTPAY_BILLER_ID: BILLER_ID };
const TOKEN = WITH_FEED.BANK_FEED_TOKEN;

const CONFIRMATION = {
  transactionId: 'TX88213',
  amount: '1250.00',
  transactionDateandTime: '2024-06-10T13:13:20.000+07:00',
  currencyCode: '764',
  payeeProxyId: BILLER_ID,
  payerName: 'วิภาวดี ใจดี',
  payerAccountNumber: '0123456789',
  sendingBankCode: '014',
};

const scbReports = (server: { url: string }, fields: object = {}, token = TOKEN) =>
  call(server, `POST /bank/scb/${token}`, { json: { ...CONFIRMATION, ...fields } });

test('without a token both feeds are off', async ({ market }) => {
  for (const token of [TOKEN, 'undefined', '']) {
    expect(await outcomeOf(feedTransfer(market, transferOf(market, 100), token))).toBe('NOT_FOUND');
    expect(await scbReports(market, { payeeProxyId: '0000000000000' }, token)).toMatchObject({ status: 404 });
  }
  expect(await market.guest.overview.site({})).toMatchObject({ hasBankFeed: false });
});

test('only the token opens a feed, and it opens nothing else', async ({ openMarket }) => {
  const market = await openMarket({ settings });
  const staff = await market.staff();

  for (const token of [TOKEN.slice(0, -1), `${TOKEN}x`, '', await staff.accessToken()]) {
    expect(await outcomeOf(feedTransfer(market, transferOf(market, 100), token))).toBe('UNAUTHORIZED');
    expect(await scbReports(market, {}, token)).toMatchObject({ status: 404 });
  }
  expect(await call(market, 'GET /admin/books', { as: { accessToken: async () => TOKEN } })).toMatchObject({
    status: 401,
  });
  expect(await staff.api.books.balances({})).toMatchObject({ bankSatang: 0 });
  expect(await market.guest.overview.site({})).toMatchObject({ hasBankFeed: true });
});

test('TX88213 fed twice while staff match it is one event, one move and one notification each', async ({
  openMarket,
}) => {
  const market = await openMarket({ settings });
  const { buyer, seller, id: orderId } = await saleAt(market, 'awaiting_payment');
  const { payments, books } = (await market.staff()).api;
  const deposit = { ...transferOf(market, 125_000), rawRef: 'TX88213' };
  const first = await feedTransfer(market, deposit);
  expect(first).toMatchObject({ source: 'feed', status: 'unmatched', wasKnown: false });

  await Promise.all([feedTransfer(market, deposit), payments.match({ id: first.id, orderId }), scbReports(market)]);

  expect(await feedTransfer(market, deposit)).toMatchObject({ id: first.id, status: 'matched', wasKnown: true });
  expect(await books.balances({})).toMatchObject({ bankSatang: 125_000, escrowSatang: 125_000 });
  for (const { api } of [buyer, seller]) {
    expect((await api.notifications.list({})).items.map(({ kind }) => kind)).toEqual(['order_pay', 'order_place']);
  }
});

test('SCB’s confirmation pays the order once, and each resend gets the exact reply', async ({ openMarket }) => {
  const market = await openMarket({ settings });
  const { buyer, id, order } = await saleAt(market, 'awaiting_payment');

  const replies = await Promise.all([1, 2, 3].map(() => scbReports(market, { billPaymentRef1: order.payRef })));

  const body = { resCode: '00', resDesc: 'success', transactionId: 'TX88213' };
  expect(replies).toEqual(replies.map(() => ({ status: 200, body })));
  expect(await buyer.api.orders.get({ id })).toMatchObject({ state: 'paid', strayTransfers: [] });
  expect(await (await market.staff()).api.books.balances({})).toMatchObject({ bankSatang: 125_000 });
});

test('SCB’s amount is read exactly, as text or as a bare number', async ({ openMarket }) => {
  const market = await openMarket({ settings });

  for (const amount of ['50', '1000.00', 50, 19.9, 1.15])
    await scbReports(market, { amount, transactionId: crypto.randomUUID() });

  expect((await (await market.staff()).api.payments.unmatched({})).items).toMatchObject(
    [5000, 100_000, 5000, 1990, 115].map((amountSatang) => ({
      amountSatang,
      receivedAt: 1_718_000_000_000,
      senderRef: CONFIRMATION.payerName,
    })),
  );
});

test('another currency, another payee, or an unclear amount or time is refused', async ({ openMarket }) => {
  const market = await openMarket({ settings });
  const tomorrow = new Date(market.clock.now() + 24 * 60 * MINUTE_MS).toISOString();

  for (const [fields, field] of [
    [{ currencyCode: '840' }, 'currencyCode'],
    [{ currencyCode: undefined }, 'currencyCode'],
    [{ payeeProxyId: '010555012345602' }, 'payeeProxyId'],
    [{ payeeProxyId: undefined }, 'payeeProxyId'],
    [{ amount: '-50' }, 'amountSatang'],
    [{ amount: '0' }, 'amountSatang'],
    [{ amount: '12.345' }, 'amountSatang'],
    [{ transactionDateandTime: '2024-06-10T13:13:20' }, 'transactionDateandTime'],
    [{ transactionDateandTime: tomorrow }, 'receivedAt'],
  ] as const) {
    expect(await scbReports(market, fields), JSON.stringify(fields)).toMatchObject({
      status: 400,
      body: { problems: [{ field }] },
    });
  }
  expect(await (await market.staff()).api.books.balances({})).toMatchObject({ bankSatang: 0 });
});

test('a repeat with another amount is refused, and shown to staff once', async ({ openMarket }) => {
  const market = await openMarket({ settings });
  const { payments, books } = (await market.staff()).api;
  const conflict = async () =>
    expect(await scbReports(market, { amount: '1300' })).toMatchObject({
      status: 409,
      body: { code: 'TRANSFER_CONFLICT' },
    });
  await scbReports(market);

  await Promise.all([conflict(), conflict(), conflict()]);

  const { items } = await payments.alerts({});
  expect(items).toMatchObject([
    { kind: 'amount_conflict', amountSatang: 130_000, transfer: { amountSatang: 125_000 } },
  ]);
  expect(await books.balances({})).toMatchObject({ bankSatang: 125_000 });
  for (const { id } of items) await payments.dismissAlert({ id });
  await conflict();
  expect((await payments.alerts({})).items).toEqual([]);
});

test('PROMPTPAY_REF3 goes into the QR as tag 62.07', async ({ openMarket }) => {
  const market = await openMarket({ settings: { ...settings, PROMPTPAY_REF3: 'ABC123' } });
  const { order } = await saleAt(market, 'awaiting_payment');
  expect(order.qrPayload).toMatch(/62100706ABC1236304[0-9A-F]{4}$/);
});

test('the token is in no log, at any level, even when a callback fails', async ({ storage }) => {
  const logged: string[] = [];
  const log = pino({ level: 'trace' }, { write: (line) => logged.push(line) });
  const server = await startServer(readSettings({ PORT: '0', ...storage.settings, ...settings }), { log });
  try {
    const replies = [
      await scbReports(server),
      await call(server, `POST /bank/scb/${TOKEN}`, { body: '{' }),
      await fetch(`${server.url}${API_PREFIX}/bank/scb/${TOKEN}`),
      await call(server, `POST /bank/scb/${TOKEN}%`),
    ];
    await sql`drop table "transferRefs"`.execute(server.backend.db);
    replies.push(await scbReports(server));
    expect(replies.map(({ status }) => status)).toEqual([200, 400, 404, 400, 500]);
  } finally {
    await server.close();
  }

  expect(logged.join()).toContain('transferRefs');
  expect(logged.join()).not.toContain(TOKEN);
});
