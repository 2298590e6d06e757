import { type Candidate, formatExactBaht, type Transfer } from '@tackle/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { change } from '@/data/query-client';
import { reads } from '@/data/reads';
import { ItemRow } from '@/features/listing/item-row';
import { StateBadge } from '@/features/orders/state-badge';
import { useText } from '@/i18n';
import { api } from '@/services';
import { ConfirmButton } from '@/ui/confirm-button';
import { Card, Column, Fact, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Loaded } from '@/ui/states';
import { Heading, Text } from '@/ui/text';
import { toast } from '@/ui/toast';

function CandidateCard({ order, children }: { order: Candidate; children?: ReactNode }) {
  const { t, dateTime } = useText();
  return (
    <Card role="group" aria-label={order.payRef}>
      <ItemRow item={order} href={`/orders/${order.id}`}>
        <Row wrap>
          <Text variant="strong">{formatExactBaht(order.totalSatang)}</Text>
          <StateBadge state={order.state} />
        </Row>
      </ItemRow>
      <Column gap={2}>
        <Fact label={t('orders.party.buyer')} value={order.buyer.displayName} />
        <Fact label={t('checkout.name')} value={order.recipientName} />
        <Fact label={t('staff.orderedAt')} value={dateTime(order.createdAt)} />
        <Fact label={t('orders.reference')} value={order.payRef} />
      </Column>
      {order.placedAfterTransfer && <Notice tone="warning" text={t('staff.placedAfter')} />}
      {children}
    </Card>
  );
}

interface DetailProps {
  transfer: Transfer;
  onMatched(): void;
}

function Candidates({ transfer, onMatched, open, rivals }: DetailProps & { open: Candidate[]; rivals: Candidate[] }) {
  const { t } = useText();
  const isClear = open.length === 1 && rivals.length === 0 && !open[0]?.placedAfterTransfer;
  const questionFor = (order: Candidate) => ({
    title: t('staff.matchQuestion'),
    consequence: t('staff.matchConsequence', {
      amount: formatExactBaht(order.totalSatang),
      buyer: order.buyer.displayName,
    }),
    confirmLabel: t('staff.matchYes'),
    async onConfirm() {
      await change(api.payments.match({ id: transfer.id, orderId: order.id }));
      toast({ message: t('staff.matched') });
      onMatched();
    },
  });

  return (
    <>
      {open.length === 0 && !transfer.flag && <Notice tone="neutral" text={t('staff.noCandidates')} />}
      {open.length > 0 && open.length + rivals.length > 1 && <Notice tone="warning" text={t('staff.ambiguous')} />}
      {open.length > 0 && <Heading>{t('staff.candidates')}</Heading>}
      {open.map((order) => (
        <CandidateCard key={order.id} order={order}>
          <ConfirmButton kind={isClear ? 'main' : 'outline'} label={t('staff.match')} question={questionFor(order)} />
        </CandidateCard>
      ))}
      {rivals.length > 0 && <Heading>{t('staff.rivals')}</Heading>}
      {rivals.map((order) => (
        <CandidateCard key={order.id} order={order} />
      ))}
    </>
  );
}

export function TransferDetail({ transfer, onMatched }: DetailProps) {
  const { t, dateTime } = useText();
  const candidates = useQuery(reads.candidates(transfer.id));
  return (
    <>
      <Card gap={2}>
        <Heading variant="display">{formatExactBaht(transfer.amountSatang)}</Heading>
        <Fact label={t('staff.receivedAt')} value={dateTime(transfer.receivedAt)} />
        <Fact label={t('staff.rawRef')} value={transfer.rawRef} />
        {transfer.senderRef && <Fact label={t('staff.sender')} value={transfer.senderRef} />}
        {transfer.payRef && <Fact label={t('orders.reference')} value={transfer.payRef} />}
      </Card>
      {transfer.flag && <Notice tone="warning" text={t(`staff.flagText.${transfer.flag}`)} />}
      <Loaded query={candidates}>
        {(orders) => <Candidates transfer={transfer} onMatched={onMatched} {...orders} />}
      </Loaded>
    </>
  );
}
