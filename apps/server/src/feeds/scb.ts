import { reportTransfer } from '@tackle/backend';
import {
  API_PREFIX,
  invalidField,
  limits,
  type Payee,
  parseBaht,
  parsePromptPayId,
  Refusal,
  readRequest,
  transferRequest,
} from '@tackle/core';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { type Host, isFeedSecret } from '../host';

/** SCB's "Payment Confirmation". A number is read as its text, since SCB has been seen to send either. */
export const confirmation = object({
  transactionId: string().required(),
  amount: string().required(),
  // Without an offset the time would be read in this machine's zone.
  transactionDateandTime: string()
    .matches(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/)
    .required(),
  currencyCode: string().required(),
  payeeProxyId: string().required(),
  billPaymentRef1: string().nullable(),
  payerName: string().nullable(),
});

const BAHT = '764';

const isOurs = (payee: Payee, proxyId: string) =>
  proxyId.trim() === payee.id || parsePromptPayId(proxyId)?.id === payee.id;

/** SCB signs nothing, so the secret is in the address. Addresses are never logged. */
export function scbRoute(app: FastifyInstance, host: Host): void {
  const { backend } = host;
  app.post<{ Params: { '*': string } }>(`${API_PREFIX}/bank/scb/*`, async ({ params, body }) => {
    if (!isFeedSecret(host, params['*'])) throw new Refusal('NOT_FOUND');
    const payment = readRequest(confirmation, body);
    if (payment.currencyCode !== BAHT) throw invalidField({ field: 'currencyCode', code: 'not_baht' });
    if (!isOurs(backend.settings.payee, payment.payeeProxyId))
      throw invalidField({ field: 'payeeProxyId', code: 'other_payee' });

    const transfer = readRequest(transferRequest, {
      amountSatang: parseBaht(payment.amount) ?? Number.NaN,
      receivedAt: Date.parse(payment.transactionDateandTime),
      rawRef: payment.transactionId,
      payRef: payment.billPaymentRef1,
      senderRef: payment.payerName?.slice(0, limits.senderName.max),
    });
    await reportTransfer(backend, transfer, { source: 'feed' });
    return { resCode: '00', resDesc: 'success', transactionId: payment.transactionId };
  });
}
