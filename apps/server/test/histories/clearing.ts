import type { Transfer } from '@tackle/core';
import { type Action, onOrder, recent, type World } from './world';

const note = 'Checked against the bank';

const queueOf = async ({ staff }: World) => (await staff.api.payments.unmatched({ limit: 100 })).items;

const onTransfer =
  (
    fits: (transfer: Transfer) => boolean,
    act: (world: World, transfer: Transfer, pick: number) => Promise<unknown> | undefined,
  ): Action =>
  async (world, pick) => {
    const transfer = recent((await queueOf(world)).filter(fits), pick);
    return transfer && act(world, transfer, pick);
  };

const withOrder = (act: (world: World, ids: { id: string; orderId: string }) => Promise<unknown>) =>
  onTransfer(
    ({ payRef }) => payRef === null,
    (world, { id }, pick) => onOrder((_, order) => act(world, { id, orderId: order.id }))(world, pick),
  );

export const suspectsOf = ({ market }: World) =>
  market.backend.db
    .selectFrom('transfers')
    .select(['id', 'rawRef', 'status'])
    .where('suspected', '=', 1)
    .orderBy('seq')
    .execute();

/** Answers as someone who can see the real account: the entry is the line of its deposit, if a statement has shown that. */
export async function settleTruthfully(
  world: World,
  { id, rawRef, status }: Awaited<ReturnType<typeof suspectsOf>>[number],
) {
  const { payments } = world.staff.api;
  const real = world.deposits.find(({ typed }) => typed?.rawRef === rawRef);
  if (!real) return payments.void({ id, note });
  if (!world.shown.has(real.index)) return payments.settleDuplicate({ id, sameAsId: null });

  const distanceOf = ({ receivedAt }: Transfer) => Math.abs(receivedAt - real.receivedAt);
  const [twin] = (await payments.candidates({ id })).twins
    .filter((each) => status === 'unmatched' || each.status === 'unmatched')
    .filter(({ payRef }) => !payRef || !real.payRef || payRef === real.payRef)
    .toSorted((one, other) => distanceOf(one) - distanceOf(other));
  // Otherwise its line is already counted and spoken for, so the typed copy goes, at the operator's cost if it was used.
  return twin ? payments.settleDuplicate({ id, sameAsId: twin.id }) : payments.void({ id, note });
}

/** Staff move money at the bank whenever the server grants them a claim. */
const paying =
  (
    close: (world: World, payer: World['staff'], payment: { id: string; amountSatang: number }) => Promise<unknown>,
  ): Action =>
  async (world) => {
    const payer = world.idlePayers.shift();
    if (!payer) return;
    try {
      const { disbursements } = payer.api;
      const pages = [await disbursements.list({ stage: 'waiting' }), await disbursements.list({ stage: 'ready' })];
      const due = pages.flatMap(({ items }) => items).find(({ actions }) => actions.includes('claim'));
      if (due) await close(world, payer, await disbursements.claim({ id: due.id }));
    } finally {
      world.idlePayers.push(payer);
    }
  };

/** What staff do with the money. */
export const clearing = {
  match: withOrder(({ staff }, ids) => staff.api.payments.match(ids)),
  link: withOrder(({ staff }, { id, orderId }) => staff.api.payments.link({ id, order: orderId, note })),
  async matchAll({ staff: { api } }) {
    const { items } = await api.payments.clearMatches({});
    await api.payments.matchClear({ transferIds: items.map(({ transferId }) => transferId) });
  },
  async reorder(world) {
    const { payments } = world.staff.api;
    for (const { id } of (await queueOf(world)).filter(({ flag }) => flag === null || flag === 'late').slice(-4)) {
      const expired = (await payments.candidates({ id })).rivals.find(({ canReorder }) => canReorder);
      if (expired) return payments.reorder({ id, orderId: expired.id });
    }
  },
  sendBack: onTransfer(
    ({ flag, onStatement }) => flag !== null && onStatement,
    ({ staff }, { id }) => staff.api.payments.sendBack({ id }),
  ),
  async settle(world, pick) {
    const suspect = recent(await suspectsOf(world), pick);
    return suspect && settleTruthfully(world, suspect);
  },
  payOut: paying(({ market, account, paidOut }, { api }, { id, amountSatang }) => {
    account.movements.push({ at: market.clock.now(), amountSatang: -amountSatang });
    paidOut.push(id);
    return api.disbursements.markSent({ id, bankRef: `OUT-${paidOut.length}` });
  }),
  failToPay: paying((_, { api }, { id }) => api.disbursements.markFailed({ id, note })),
  giveUpPaying: paying((_, { api }, { id }) => api.disbursements.release({ id })),
} satisfies Record<string, Action>;
