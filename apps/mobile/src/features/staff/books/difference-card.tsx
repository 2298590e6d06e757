import {
  type Difference,
  formatExactBaht,
  type Reconciliation,
  type WithdrawalBooking,
  withdrawalBookings,
} from '@tackle/core';
import { useQuery } from '@tanstack/react-query';
import { change } from '@/data/query-client';
import { reads } from '@/data/reads';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { ConfirmButton } from '@/ui/confirm-button';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ImportButton } from '../statements/import-button';

interface DifferenceProps {
  difference: Difference;
  reconciliation: Reconciliation;
  onBook(as: WithdrawalBooking): Promise<void>;
}

/** Sent payments that no statement line accounts for, also those marked sent after the statement's last line. */
function useUnpairedPayments({ differences, statement }: Reconciliation): Omit<Difference, 'kind'>[] {
  const latest = useQuery(reads.latestSent()).data?.items ?? [];
  const missing = differences.filter(({ kind }) => kind === 'payment_not_on_statement');
  const later = latest.flatMap(({ id, amountSatang, sentAt, bankRef }) =>
    statement && sentAt !== null && sentAt > statement.lastAt && !missing.some((payment) => payment.id === id)
      ? { id, amountSatang, at: sentAt, description: bankRef ?? '' }
      : [],
  );
  return [...missing, ...later];
}

function WithdrawalActions({ difference, reconciliation, onBook }: DifferenceProps) {
  const { t, dateTime } = useText();
  const payments = useUnpairedPayments(reconciliation).filter(
    ({ amountSatang }) => amountSatang === -difference.amountSatang,
  );
  return (
    <>
      {payments.map(({ id, at, description }) => (
        <ConfirmButton
          key={id}
          kind="solid"
          label={t('books.pair', { payment: description, time: dateTime(at) })}
          question={{
            title: t('books.pairQuestion'),
            consequence: t('books.pairConsequence', { payment: description, time: dateTime(at) }),
            confirmLabel: t('books.pairYes'),
            onConfirm: () => change(api.books.explainWithdrawal({ id: difference.id, disbursementId: id })),
          }}
        />
      ))}
      <Row wrap>
        {withdrawalBookings.map((as) => (
          <Button key={as} label={t(`books.bookAs.${as}`)} onPress={() => onBook(as)} style={{ flexGrow: 1 }} />
        ))}
      </Row>
    </>
  );
}

function Actions(props: DifferenceProps) {
  const { t } = useText();
  const { id, kind, amountSatang } = props.difference;
  switch (kind) {
    case 'opening_balance':
      return (
        <ConfirmButton
          kind="solid"
          label={t('books.bookOpening')}
          question={{
            title: t('books.bookOpening'),
            consequence: t('books.openingConsequence', { amount: formatExactBaht(amountSatang) }),
            confirmLabel: t('books.bookYes'),
            onConfirm: () => change(api.books.bookOpeningBalance({ amountSatang })),
          }}
        />
      );
    case 'statement_gap':
      return <ImportButton />;
    case 'withdrawal_unexplained':
      return <WithdrawalActions {...props} />;
    case 'transfer_not_on_statement':
      return <Button label={t('staff.openTransfer')} href={`/staff/payments?item=${id}`} />;
    case 'payment_not_on_statement':
      return <Button label={t('staff.openPayment')} href={`/staff/to-pay?view=sent&item=${id}`} />;
  }
}

export function DifferenceCard(props: DifferenceProps) {
  const { t, dateTime } = useText();
  const { kind, amountSatang, at, description } = props.difference;
  const title = t(`books.kind.${kind}`);
  return (
    <Card role="group" aria-label={title} gap={8}>
      <Column gap={2}>
        <Row top gap={16}>
          <Text variant="strong" grow>
            {title}
          </Text>
          <Text variant="strong">{formatExactBaht(amountSatang)}</Text>
        </Row>
        <Text variant="caption" color="muted">
          {[dateTime(at), description].filter(Boolean).join(' · ')}
        </Text>
        <Text>{t(`books.kindText.${kind}`)}</Text>
      </Column>
      <Actions {...props} />
    </Card>
  );
}
