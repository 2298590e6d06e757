import { formatExactBaht, type Order } from '@tackle/core';
import { ProgressBadge, useMoneyText } from '@/features/money/wording';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

function StrayTransfer({ transfer, isStaff }: { transfer: Order['strayTransfers'][number]; isStaff: boolean }) {
  const { t, dateTime } = useText();
  const { progressText } = useMoneyText();
  const { id, amountSatang, receivedAt, flag, disbursement, paidOrderId } = transfer;
  const fate = paidOrderId
    ? [t('claim.paidNewOrder')]
    : [flag && t(`claim.flag.${flag}`), disbursement ? progressText(disbursement) : t('claim.toBeReturned')];
  return (
    <Column gap={6}>
      <Row wrap>
        <Column gap={0} grow>
          <Text variant="strong">{formatExactBaht(amountSatang)}</Text>
          <Text variant="caption" color="muted">
            {dateTime(receivedAt)}
          </Text>
        </Column>
        {disbursement && <ProgressBadge disbursement={disbursement} />}
      </Row>
      {isStaff ? (
        <Button label={t('staff.openTransfer')} href={`/staff/payments?item=${id}`} />
      ) : (
        <Text>{fate.filter(Boolean).join(' ')}</Text>
      )}
      {paidOrderId && <Button kind="solid" label={t('claim.viewNewOrder')} href={`/orders/${paidOrderId}`} />}
    </Column>
  );
}

/** What became of money that was meant for this order and did not pay it. */
export function StrayTransfers({ order: { strayTransfers, viewerRole } }: { order: Order }) {
  const { t } = useText();
  if (strayTransfers.length === 0) return null;
  return (
    <Card title={t('claim.strayTitle')} gap={16}>
      {strayTransfers.map((transfer) => (
        <StrayTransfer key={transfer.id} transfer={transfer} isStaff={viewerRole === 'staff'} />
      ))}
    </Card>
  );
}
