import type { PaymentClaim, Suggestions, Transfer } from '@tackle/core';
import { useQueries } from '@tanstack/react-query';
import { reads } from '@/data/reads';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { ConfirmButton } from '@/ui/confirm-button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProofPhoto } from '@/ui/proof-photo';
import { Heading, Text } from '@/ui/text';
import { Detail, useOpenQueue } from '../queue';
import { ClearMatchButton, clearOrderOf, PayOrderButton, Reasons } from './matching';
import { OrderSummary } from './order-summary';
import { TransferCard } from './transfer-card';

interface LikelyProps {
  orderId: string;
  transfer: Transfer;
  suggestions?: Suggestions;
}

function LikelyTransfer({ orderId, transfer, suggestions }: LikelyProps) {
  const { t } = useText();
  const { choose } = useOpenQueue();
  const orders = suggestions ? [...suggestions.open, ...suggestions.rivals] : [];
  const order = orders.find(({ id }) => id === orderId);
  return (
    <TransferCard transfer={transfer}>
      {order && <Reasons order={{ ...order, claimed: false }} />}
      {orders.length > 1 && <Notice tone="warning" text={t('transfers.ambiguous')} />}
      {suggestions && order && <PayOrderButton suggestions={suggestions} order={order} />}
      <Button kind="quiet" label={t('staff.openTransfer')} onPress={() => choose(transfer.id)} />
    </TransferCard>
  );
}

export function ClaimDetail({ claim }: { claim: PaymentClaim }) {
  const { t, dateTime } = useText();
  const { finish } = useOpenQueue();
  const { id, transfers, slipUrl } = claim;
  const suggested = useQueries({ queries: transfers.map((transfer) => reads.candidates(transfer.id)) }).map(
    ({ data }) => data,
  );
  const clear = suggested.find((suggestions) => suggestions && clearOrderOf(suggestions)?.id === id);
  const notFound = {
    title: t('transfers.notFoundQuestion'),
    consequence: t('transfers.notFoundConsequence', { buyer: claim.buyer.displayName }),
    confirmLabel: t('transfers.notFoundYes'),
    destructive: true,
    onConfirm: () => finish(api.payments.dismissClaim({ id }), t('transfers.buyerTold')),
  };

  return (
    <Detail action={clear && <ClearMatchButton transferId={clear.transfer.id} orderId={id} />}>
      <OrderSummary order={claim}>
        <Row gap={12}>
          {slipUrl && <ProofPhoto url={slipUrl} label={t('transfers.slip')} />}
          <Column gap={0} grow>
            <Text variant="label">{t('transfers.claimedAt', { time: dateTime(claim.claimedAt) })}</Text>
            <Text variant="caption" color="muted">
              {t(slipUrl ? 'transfers.slipProvesNothing' : 'transfers.noSlip')}
            </Text>
          </Column>
        </Row>
      </OrderSummary>
      {transfers.length > 0 ? (
        <Heading>{t('transfers.likely')}</Heading>
      ) : (
        <Notice tone="neutral" text={t('transfers.noLikely')} />
      )}
      {transfers.map((transfer, index) => (
        <LikelyTransfer key={transfer.id} orderId={id} transfer={transfer} suggestions={suggested[index]} />
      ))}
      <ConfirmButton label={t('transfers.notFound')} question={notFound} />
    </Detail>
  );
}
