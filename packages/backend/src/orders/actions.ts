import { cancelMoves, type MoveName, moves, movesFrom, opensAt, Refusal, type Shipment } from '@tackle/core';
import { found } from '../access';
import type { Tx } from '../backend';
import { holdPhotos, ownPhotos } from '../media';
import { applyMove, lockOrder, type OrderRow, partyOf } from './process';

/**
 * Finds which of the wanted moves the user means. There is none if the order is already where they lead,
 * so that repeating a request whose reply was lost succeeds.
 */
async function intend(tx: Tx, userId: string, orderId: string, wanted: readonly MoveName[]) {
  const order = await lockOrder(tx, orderId);
  const actor = found(partyOf(order, userId));
  const theirs = wanted.filter((name) => moves[name].by.includes(actor));
  if (theirs.length === 0) throw new Refusal('FORBIDDEN');

  const move = movesFrom(order.state, actor).find((name) => theirs.includes(name));
  if (move && opensAt(move, order) > tx.now()) throw new Refusal('TOO_EARLY');
  if (!move && !theirs.some((name) => moves[name].to === order.state)) throw new Refusal('WRONG_ORDER_STATE');
  return { order, move, mover: { actor, userId } };
}

async function makeMove(tx: Tx, userId: string, orderId: string, wanted: readonly MoveName[]): Promise<OrderRow> {
  const { order, move, mover } = await intend(tx, userId, orderId, wanted);
  return move ? applyMove(tx, order, move, mover) : order;
}

export const confirmOrder = (tx: Tx, userId: string, orderId: string) => makeMove(tx, userId, orderId, ['confirm']);

export const cancelOrder = (tx: Tx, userId: string, orderId: string) => makeMove(tx, userId, orderId, cancelMoves);

export async function shipOrder(tx: Tx, userId: string, orderId: string, shipment: Shipment): Promise<OrderRow> {
  const { courier, trackingNo, shipProofUrl } = shipment;
  const { order, move, mover } = await intend(tx, userId, orderId, ['ship']);
  if (!move) {
    if (order.courier !== courier || order.trackingNo !== trackingNo) throw new Refusal('WRONG_ORDER_STATE');
    return order;
  }
  const [proof] = await ownPhotos(tx, { ownerId: userId, purpose: 'ship_proof', field: 'shipProofUrl' }, [
    shipProofUrl,
  ]);
  const shipProofId = found(proof).id;
  await holdPhotos(tx, `${order.id}/shipment`, [shipProofId]);
  return applyMove(tx, order, move, mover, { courier, trackingNo, shipProofId });
}
