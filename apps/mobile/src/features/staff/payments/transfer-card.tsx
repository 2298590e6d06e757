import { formatExactBaht, type Transfer } from '@tackle/core';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Card, Column, Fact, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';

export function TransferBadge({ transfer: { status, flag, possibleDuplicate } }: { transfer: Transfer }) {
  const { t } = useText();
  if (possibleDuplicate) return <Badge tone="danger" label={t('transfers.possibleDuplicate')} />;
  if (status !== 'unmatched')
    return <Badge tone={status === 'matched' ? 'success' : 'neutral'} label={t(`transfers.status.${status}`)} />;
  return flag && <Badge tone="warning" label={t(`transfers.flag.${flag}`)} />;
}

/** `isSubject` is for the transfer that the screen is about. */
export function TransferCard({
  transfer,
  isSubject,
  children,
}: {
  transfer: Transfer;
  isSubject?: boolean;
  children?: ReactNode;
}) {
  const { t, dateTime } = useText();
  const { amountSatang, receivedAt, rawRef, senderRef, payRef, source, onStatement } = transfer;
  const amount = formatExactBaht(amountSatang);
  const origin = [t(`transfers.source.${source}`), source !== 'statement' && onStatement && t('transfers.onStatement')];
  return (
    <Card gap={8}>
      <Column gap={2}>
        <Row wrap style={{ justifyContent: 'space-between' }}>
          {isSubject ? <Heading variant="display">{amount}</Heading> : <Text variant="heading">{amount}</Text>}
          <Column>
            <TransferBadge transfer={transfer} />
          </Column>
        </Row>
        {senderRef ? <Fact label={t('transfers.sender')} value={senderRef} /> : null}
        <Fact label={t('transfers.receivedAt')} value={dateTime(receivedAt)} />
        {rawRef ? <Fact label={t('transfers.rawRef')} value={rawRef} /> : null}
        {payRef ? <Fact label={t('orders.reference')} value={payRef} /> : null}
        <Text variant="caption" color="muted">
          {origin.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
