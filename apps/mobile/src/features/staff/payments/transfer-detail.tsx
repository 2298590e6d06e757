import type { Candidate, Suggestions } from '@tackle/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { reads } from '@/data/reads';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Loaded } from '@/ui/states';
import { Heading } from '@/ui/text';
import { Detail } from '../queue';
import { LinkSheet } from './link-sheet';
import { ClearMatchButton, clearOrderOf, PayOrderButton, Reasons } from './matching';
import { OrderSummary } from './order-summary';
import { Corrections, ReturnOffer } from './transfer-actions';
import { TransferCard } from './transfer-card';
import { Twins } from './twins';

function Suggested({ suggestions }: { suggestions: Suggestions }) {
  const { t } = useText();
  const { transfer, open, rivals, actions } = suggestions;
  const [linking, setLinking] = useState<{ payRef: string }>();
  const clearOrder = clearOrderOf(suggestions);
  const ownOrderId = transfer.matchedOrderId ?? transfer.flaggedOrderId;
  const isUnmatched = transfer.status === 'unmatched';
  const canLink = actions.includes('link');
  const ownOrder = [...open, ...rivals].find(({ id }) => id === ownOrderId);
  // Without a feed most orders expire before staff see their money, so this is the common case.
  const [likeliest, ...others] = rivals;
  const toReorder =
    likeliest?.canReorder && open.length === 0 && !others.some((order) => order.canReorder) ? likeliest : undefined;
  const mainAction = clearOrder ? (
    <ClearMatchButton transferId={transfer.id} orderId={clearOrder.id} />
  ) : (
    toReorder && <PayOrderButton suggestions={suggestions} order={toReorder} kind="main" />
  );

  const renderOrder = (order: Candidate) => (
    <OrderSummary key={order.id} order={order}>
      <Reasons order={order} />
      {order !== toReorder && <PayOrderButton suggestions={suggestions} order={order} />}
      {canLink && rivals.includes(order) && order.id !== ownOrderId && (
        <Button label={t('transfers.linkThis')} onPress={() => setLinking(order)} />
      )}
    </OrderSummary>
  );

  return (
    <Detail action={mainAction}>
      <TransferCard transfer={transfer} isSubject>
        {ownOrderId && !ownOrder && <Button label={t('orders.view')} href={`/orders/${ownOrderId}`} />}
      </TransferCard>
      <Twins suggestions={suggestions} />
      <ReturnOffer suggestions={suggestions} />
      {isUnmatched && open.length === 0 && !toReorder && !transfer.flag && !transfer.possibleDuplicate && (
        <Notice tone="neutral" text={t('transfers.noCandidates')} />
      )}
      {open.length > 0 && open.length + rivals.length > 1 && <Notice tone="warning" text={t('transfers.ambiguous')} />}
      {open.length > 0 && <Heading>{t(clearOrder ? 'transfers.onlyCandidate' : 'transfers.candidates')}</Heading>}
      {open.map(renderOrder)}
      {rivals.length > 0 && <Heading>{t(transfer.flag ? 'transfers.meantFor' : 'transfers.rivals')}</Heading>}
      {rivals.map(renderOrder)}
      <Corrections suggestions={suggestions} onLink={() => setLinking({ payRef: '' })} />
      {linking && <LinkSheet transferId={transfer.id} payRef={linking.payRef} onClose={() => setLinking(undefined)} />}
    </Detail>
  );
}

export function TransferDetail({ id }: { id: string }) {
  const query = useQuery(reads.candidates(id));
  return <Loaded query={query}>{(suggestions) => <Suggested suggestions={suggestions} />}</Loaded>;
}
