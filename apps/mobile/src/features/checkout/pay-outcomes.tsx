import { formatExactBaht, type Order } from '@tackle/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { ClaimButton, isClaimOpen, NotFoundNotice } from '@/features/orders/payment-claim';
import { StrayTransfers } from '@/features/orders/stray-transfers';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { CircleCheck, CircleX, Clock } from '@/ui/icons';
import { Body } from '@/ui/screen';
import { Empty } from '@/ui/states';

const ViewOrderButton = ({ order }: { order: Order }) => (
  <Button kind="main" label={useText().t('orders.view')} onPress={() => router.dismissTo(`/orders/${order.id}`)} />
);

/** Takes the QR's place, so that nobody pays twice. `onShowQr` is given while the order can still be paid. */
export function Claimed({ order, onShowQr }: { order: Order; onShowQr?(): void }) {
  const { t } = useText();
  const looking = t('claim.looking', { total: formatExactBaht(order.totalSatang) });
  return (
    <Body>
      <Empty
        icon={Clock}
        title={t('claim.doNotPayAgain')}
        text={`${looking} ${t(onShowQr ? 'claim.onceFound' : 'claim.onceFoundLate')}`}
      >
        <ViewOrderButton order={order} />
        {onShowQr && <Button kind="quiet" label={t('claim.showQr')} onPress={onShowQr} />}
      </Empty>
    </Body>
  );
}

export function Outcome({ order }: { order: Order }) {
  const { t, dateTime } = useText();
  if (order.shipBy !== null) {
    return (
      <Empty
        icon={CircleCheck}
        tone="success"
        title={t('orders.state.paid')}
        text={t('checkout.paidText', { time: dateTime(order.shipBy) })}
      >
        <ViewOrderButton order={order} />
      </Empty>
    );
  }
  if (isClaimOpen(order)) return <Claimed order={order} />;
  const withdrawn = order.timeline.some(({ move }) => move === 'cancel_unpaid');
  const moneyArrived = order.strayTransfers.length > 0;
  return (
    <Body>
      <Empty
        icon={CircleX}
        tone="neutral"
        title={withdrawn ? t('orders.event.cancel_unpaid') : t('checkout.expired')}
        text={moneyArrived ? t('claim.nextStray') : t('orders.next.cancelled.buyer')}
      >
        <ClaimButton order={order} />
        {!moneyArrived && (
          <Button
            label={t('checkout.backToListing')}
            onPress={() => router.dismissTo(`/listings/${order.listingId}`)}
          />
        )}
      </Empty>
      <NotFoundNotice order={order} />
      <StrayTransfers order={order} />
    </Body>
  );
}

/** The countdown has ended, but only the server knows whether the order expired or was paid meanwhile. */
export function Checking({ check }: { check(): Promise<unknown> }) {
  const { t } = useText();
  useEffect(() => void check(), [check]);
  return (
    <Empty icon={Clock} title={t('checkout.checking')} text={t('checkout.checkingText')}>
      <Button label={t('common.retry')} onPress={() => check()} />
    </Empty>
  );
}
