import type { ProblemCode } from '@tackle/core';
import { expect } from 'vitest';
import type { Market } from '../../../testkit/market';
import { call } from '../../../testkit/raw-http';
import { test } from '../../../testkit/server-test';
import { ADDRESS, listingFields, publish, saleAt, shipmentOf, transferOf } from '../../../testkit/trade';
import type { ScriptedUser } from '../../../testkit/user';

interface Form {
  route: string;
  as?: ScriptedUser;
  /** A valid request, with one field set to the value under test. */
  fill(field: string, value: unknown): object;
}

const over = (valid: object) => (field: string, value: unknown) => ({ ...valid, [field]: value });

const forms = {
  account: async () => ({
    route: 'POST /auth/sign-up',
    fill: over({ username: crypto.randomUUID().slice(0, 8), password: 'long enough' }),
  }),
  profile: async (market) => ({ route: 'PATCH /me', as: await market.signUp(), fill: over({}) }),
  async listing(market) {
    const as = await market.trader();
    const valid = await listingFields(as);
    const photos = (count: unknown) => Array(Number(count)).fill(valid.photoUrls[0]);
    return {
      route: 'POST /listings',
      as,
      fill: (field, value) => over(valid)(field, field === 'photoUrls' ? photos(value) : value),
    };
  },
  async edit(market) {
    const as = await market.trader();
    return { route: `PATCH /listings/${(await publish(as)).id}`, as, fill: over({}) };
  },
  async checkout(market) {
    const valid = { listingId: (await publish(await market.trader())).id, expectedTotalSatang: 125_000 };
    const fill: Form['fill'] = (field, value) => ({
      ...valid,
      shipAddress: over(ADDRESS)(field.replace('shipAddress.', ''), value),
    });
    return { route: 'POST /orders', as: await market.trader(), fill };
  },
  async shipment(market) {
    const { seller, id } = await saleAt(market, 'paid');
    return { route: `POST /orders/${id}/ship`, as: seller, fill: over(await shipmentOf(seller)) };
  },
  async review(market) {
    const { buyer, id } = await saleAt(market, 'completed');
    return { route: `POST /orders/${id}/review`, as: buyer, fill: over({ stars: 5 }) };
  },
  transfer: async (market) => ({
    route: 'POST /admin/payments',
    as: await market.staff(),
    fill: over(transferOf(market, 100)),
  }),
} satisfies Record<string, (market: Market) => Promise<Form>>;

const thai = (length: number) => 'ก'.repeat(length);

type Boundary = [form: keyof typeof forms, field: string, problem: ProblemCode, refused: unknown, accepted: unknown];

const boundaries: Boundary[] = [
  ['account', 'username', 'too_short', 'ab', 'abc'],
  ['account', 'username', 'too_long', 'a'.repeat(31), 'a'.repeat(30)],
  ['account', 'username', 'username', 'som chai', 'som.chai'],
  ['account', 'password', 'too_short', thai(7), thai(8)],
  ['account', 'password', 'too_long', thai(201), thai(200)],
  ['profile', 'displayName', 'too_short', ` ${thai(1)} `, thai(2)],
  ['profile', 'displayName', 'too_long', '🎣'.repeat(31), '🎣'.repeat(30)],
  ['profile', 'phone', 'phone', '081234567', '๐๘๑๒๓๔๕๖๗๘'],
  ['profile', 'bio', 'too_long', thai(501), thai(500)],
  ['profile', 'acceptTerms', 'terms', false, true],
  ['listing', 'title', 'too_short', thai(4), thai(5)],
  ['listing', 'title', 'too_long', thai(81), thai(80)],
  ['listing', 'title', 'required', '\u200b'.repeat(5), thai(5)],
  ['listing', 'description', 'too_long', thai(2001), thai(2000)],
  ['listing', 'brand', 'too_long', thai(41), thai(40)],
  ['listing', 'category', 'invalid', 'boat', 'accessory'],
  ['listing', 'condition', 'invalid', 'broken', 'like_new'],
  ['listing', 'photoUrls', 'photo_required', 0, 1],
  ['listing', 'photoUrls', 'too_many_photos', 9, 8],
  ['listing', 'priceSatang', 'amount_too_small', 99, 100],
  ['listing', 'priceSatang', 'amount_too_large', 50_000_001, 50_000_000],
  ['listing', 'priceSatang', 'invalid', 100.5, 101],
  ['listing', 'shippingSatang', 'amount_too_small', -1, 0],
  ['listing', 'shippingSatang', 'amount_too_large', 100_001, 100_000],
  ['edit', 'title', 'too_short', thai(4), thai(5)],
  ['edit', 'title', 'required', null, thai(5)],
  ['edit', 'priceSatang', 'amount_too_large', 50_000_001, 50_000_000],
  ['checkout', 'shipAddress.name', 'required', ' ', thai(1)],
  ['checkout', 'shipAddress.phone', 'phone', '12345', '+66 2 123 4567'],
  ['checkout', 'shipAddress.line1', 'too_long', thai(201), thai(200)],
  ['checkout', 'shipAddress.postcode', 'postcode', '1011', '10110'],
  ['checkout', 'shipAddress.postcode', 'postcode', '101100', '๑๐๑๑๐'],
  ['shipment', 'courier', 'required', '', 'รถทัวร์'],
  ['shipment', 'trackingNo', 'too_short', 'A1234', 'A12345'],
  ['shipment', 'trackingNo', 'too_long', '1'.repeat(31), '1'.repeat(30)],
  ['shipment', 'trackingNo', 'letters_and_digits', 'A1234#', 'a1234-5'],
  ['review', 'stars', 'too_small', 0, 1],
  ['review', 'stars', 'too_large', 6, 5],
  ['review', 'stars', 'invalid', 4.5, 4],
  ['review', 'comment', 'too_long', thai(501), thai(500)],
  ['transfer', 'amountSatang', 'amount_too_small', 0, 1],
  ['transfer', 'receivedAt', 'time', 1_718_000_000, 1_718_000_000_000],
  ['transfer', 'receivedAt', 'in_future', Date.UTC(2570, 0), 1_718_000_000_000],
  ['transfer', 'rawRef', 'required', '', 'X'],
];

test.for(boundaries)(
  '%s: %s is refused as %s just past its limit',
  async ([form, field, code, refused, accepted], { market }) => {
    const { route, as, fill }: Form = await forms[form](market);
    const send = (value: unknown, language: string) =>
      call(market, route, { as, json: fill(field, value), headers: { 'accept-language': language } });

    for (const [language, script] of [
      ['th-TH,th;q=0.9,en;q=0.8', /[ก-ฮ]/],
      ['en-GB', /^[^ก-ฮ]+$/],
    ] as const) {
      expect(await send(refused, language)).toMatchObject({
        status: 400,
        body: {
          code: 'INVALID_INPUT',
          message: expect.stringContaining(`${field}: `),
          problems: [{ field, code, message: expect.stringMatching(script) }],
        },
      });
    }
    expect(await send(accepted, 'th')).toMatchObject({ status: 200 });
  },
);

test('a refusal names every bad field at once, with its limit', async ({ market }) => {
  const as = await market.trader();
  const json = await listingFields(as, { title: 'รอก', priceSatang: 60_000_000 });

  const { body } = await call(market, 'POST /listings', { as, json, headers: { 'accept-language': 'th' } });

  expect(body.message).toBe('title: ต้องมีอย่างน้อย 5 ตัวอักษร priceSatang: จำนวนเงินสูงสุดคือ ฿500,000');
});

test.for([
  ['maxPriceSatang', 'minPriceSatang=200&maxPriceSatang=199'],
  ['minPriceSatang', 'minPriceSatang=-1'],
  ['limit', 'limit=101'],
  ['limit', 'limit=0'],
  ['sort', 'sort=cheapest'],
  ['cursor', 'cursor=abc'],
  ['q', `q=${'a'.repeat(101)}`],
])('a search names %s when it is out of bounds', async ([field, query], { market }) => {
  expect(await call(market, `GET /listings?${query}`)).toMatchObject({ status: 400, body: { problems: [{ field }] } });
});

test.for([['1,200 baht'], [[120_000]], [''], [true]])(
  'a price of %j is not guessed at',
  async ([priceSatang], { market }) => {
    const as = await market.trader();
    const json = { ...(await listingFields(as)), priceSatang };
    expect(await call(market, 'POST /listings', { as, json })).toMatchObject({
      status: 400,
      body: { problems: [{ field: 'priceSatang' }] },
    });
  },
);
