import { DAY_MS, formatExactBaht, limits, type Order, type Party } from '@tackle/core';
import type { ReactNode } from 'react';
import { RelistButton } from '@/features/selling/listing-actions';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { Clock, type IconType, QrCode, ShieldCheck } from '@/ui/icons';
import { Card, Column, Row } from '@/ui/layout';
import { Heading, Icon, Text } from '@/ui/text';
import { ConfirmReceivedButton } from './order-actions';

function Answer({ icon, question, children }: { icon: IconType; question: string; children: ReactNode }) {
  return (
    <Row top gap={12}>
      <Icon icon={icon} color="primary" />
      <Column gap={0} grow>
        <Text variant="label" color="muted">
          {question}
        </Text>
        <Text>{children}</Text>
      </Column>
    </Row>
  );
}

function Answers({ order, role }: { order: Order; role: Party }) {
  const { t, dateTime } = useText();
  const { state } = order;
  const deadline = order.autoCompleteAt ?? order.shipBy ?? order.expiresAt;
  const facts = {
    total: formatExactBaht(order.totalSatang),
    payout: formatExactBaht(order.totalSatang - order.feeSatang),
    time: dateTime(deadline),
    days: limits.confirmWithinMs / DAY_MS,
  };
  const stage = state === 'paid' && deadline <= order.serverTime ? 'overdue' : state;
  const money = state === 'paid' || state === 'shipped' || state === 'disputed' ? 'held' : state;
  return (
    <>
      <Answer icon={ShieldCheck} question={t('orders.whereIsMoney')}>
        {t(`orders.money.${money}.${role}`, facts)}
      </Answer>
      <Answer icon={Clock} question={t('orders.whatNext')}>
        {t(`orders.next.${stage}.${role}`, facts)}
      </Answer>
    </>
  );
}

/** Answers where the money is, what happens next and by when, and offers that next step. */
export function StatusCard({ order }: { order: Order }) {
  const { t } = useText();
  const { viewerRole, state } = order;
  return (
    <Card>
      <Heading variant="title" aria-live="polite">
        {t(`orders.state.${state}`)}
      </Heading>
      {viewerRole !== 'staff' && <Answers order={order} role={viewerRole} />}
      {viewerRole === 'buyer' && state === 'awaiting_payment' && (
        <Button kind="main" icon={QrCode} label={t('orders.showQr')} href={`/orders/${order.id}/pay`} />
      )}
      <ConfirmReceivedButton order={order} />
      {order.canRelist && <RelistButton listingId={order.listingId} kind="main" />}
    </Card>
  );
}
