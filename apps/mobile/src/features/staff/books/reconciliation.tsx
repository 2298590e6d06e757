import { type Difference, formatExactBaht, type Reconciliation, type WithdrawalBooking } from '@tackle/core';
import { useState } from 'react';
import { change } from '@/data/query-client';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { Landmark, Undo2 } from '@/ui/icons';
import { Card, Column, Fact } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Empty } from '@/ui/states';
import { Heading, Text } from '@/ui/text';
import { ImportButton } from '../statements/import-button';
import { DifferenceCard } from './difference-card';

type Statement = NonNullable<Reconciliation['statement']>;

function Comparison({ reconciliation, statement }: { reconciliation: Reconciliation; statement: Statement }) {
  const { t, dateTime } = useText();
  const { booksSatang, laterSatang, differenceCount } = reconciliation;
  const { firstAt, lastAt, closingSatang } = statement;
  const gapSatang = closingSatang === null ? 0 : closingSatang - booksSatang;
  return (
    <Card title={t('books.comparison')}>
      {differenceCount > 0 || gapSatang !== 0 ? (
        <Notice tone="warning" text={t('books.unequal', { total: differenceCount })} />
      ) : (
        <Notice tone="success" text={t(closingSatang === null ? 'books.allPaired' : 'books.equal')} />
      )}
      <Column gap={2}>
        <Fact
          label={t('books.statementSays')}
          value={closingSatang === null ? t('statements.noBalance') : formatExactBaht(closingSatang)}
        />
        <Fact label={t('books.booksSay')} value={formatExactBaht(booksSatang)} />
        {closingSatang !== null && <Fact strong label={t('books.difference')} value={formatExactBaht(gapSatang)} />}
      </Column>
      <Text variant="caption" color="muted">
        {t('books.period', { from: dateTime(firstAt), to: dateTime(lastAt) })}
        {laterSatang !== 0 && ` ${t('books.later', { amount: formatExactBaht(laterSatang) })}`}
      </Text>
      <ImportButton />
    </Card>
  );
}

export function ReconciliationView({ reconciliation }: { reconciliation: Reconciliation }) {
  const { t } = useText();
  const { statement, differences, differenceCount } = reconciliation;
  const [lastBooked, setLastBooked] = useState<{ withdrawal: Difference; as: WithdrawalBooking }>();

  /** Without `as`, it undoes the booking. */
  async function book(withdrawal: Difference, as?: WithdrawalBooking) {
    await change(api.books.explainWithdrawal({ id: withdrawal.id, as }));
    setLastBooked(as && { withdrawal, as });
  }

  if (!statement) {
    return (
      <Card style={{ padding: 0 }}>
        <Empty icon={Landmark} title={t('books.noStatement')} text={t('books.noStatementText')}>
          <ImportButton kind="main" />
        </Empty>
      </Card>
    );
  }
  return (
    <>
      <Comparison reconciliation={reconciliation} statement={statement} />
      {lastBooked && (
        <Notice
          tone="neutral"
          text={t(`books.bookedAs.${lastBooked.as}`, { amount: formatExactBaht(-lastBooked.withdrawal.amountSatang) })}
        >
          <Button icon={Undo2} label={t('books.undo')} onPress={() => book(lastBooked.withdrawal)} />
        </Notice>
      )}
      {differences.length > 0 && <Heading>{t('books.differences')}</Heading>}
      {differences.map((difference) => (
        <DifferenceCard
          key={difference.id}
          difference={difference}
          reconciliation={reconciliation}
          onBook={(as) => book(difference, as)}
        />
      ))}
      {differenceCount > differences.length && (
        <Notice tone="neutral" text={t('books.more', { total: differenceCount - differences.length })} />
      )}
    </>
  );
}
