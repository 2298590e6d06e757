import { formatExactBaht, type StatementResult } from '@tackle/core';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Card, Column, Divider, Fact, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Heading, Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

type Deposit = StatementResult['rows'][number];

const tones = { new: 'success', known: 'neutral', possibleDuplicate: 'warning' } as const;

const standingOf = ({ known, possibleDuplicate }: Deposit) =>
  known ? 'known' : possibleDuplicate ? 'possibleDuplicate' : 'new';

export const newDepositCount = ({ rows }: StatementResult): number => rows.filter(({ known }) => !known).length;

function DepositRow({ deposit }: { deposit: Deposit }) {
  const { t, dateTime } = useText();
  const standing = standingOf(deposit);
  return (
    // The keyboard can only scroll a list through something that takes the focus.
    <Card gap={0} tabIndex={0} style={{ padding: 12 }}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="strong">{formatExactBaht(deposit.amountSatang)}</Text>
        <Badge tone={tones[standing]} label={t(`statements.standing.${standing}`)} />
      </Row>
      <Text variant="caption" numberOfLines={1}>
        {deposit.description}
      </Text>
      <Text variant="caption" color="muted">
        {`${dateTime(deposit.receivedAt)} · ${t('statements.line', { line: deposit.line })}`}
      </Text>
    </Card>
  );
}

function Summary({ fileName, result, children }: PreviewProps) {
  const { t, dateTime } = useText();
  const { rows, firstAt, lastAt, closingSatang, withdrawalCount, newWithdrawalCount, missingLineCount } = result;
  const newCount = newDepositCount(result);
  const duplicateCount = rows.filter((row) => standingOf(row) === 'possibleDuplicate').length;
  return (
    <Column style={{ paddingTop: 4 }}>
      {missingLineCount > 0 && (
        <Notice tone="warning" text={t('statements.missingLines', { lines: missingLineCount })} />
      )}
      <Card role="group" aria-label={fileName} title={fileName}>
        <Column gap={2}>
          {firstAt !== null && <Fact label={t('statements.from')} value={dateTime(firstAt)} />}
          {lastAt !== null && <Fact label={t('statements.to')} value={dateTime(lastAt)} />}
          <Fact
            label={t('statements.closing')}
            value={closingSatang === null ? t('statements.noBalance') : formatExactBaht(closingSatang)}
          />
        </Column>
        <Divider />
        <Column gap={2}>
          <Fact strong label={t('statements.newDeposits')} value={`${newCount}`} />
          {duplicateCount > 0 && <Fact label={t('statements.duplicates')} value={`${duplicateCount}`} />}
          <Fact label={t('statements.knownDeposits')} value={`${rows.length - newCount}`} />
          <Fact
            label={t('statements.withdrawals')}
            value={t('statements.withdrawalCounts', { total: withdrawalCount, fresh: newWithdrawalCount })}
          />
        </Column>
        {children}
      </Card>
      {rows.length > 0 && <Heading>{t('statements.deposits')}</Heading>}
    </Column>
  );
}

interface PreviewProps {
  fileName: string;
  result: StatementResult;
  children: ReactNode;
}

export const Preview = (props: PreviewProps) => (
  <VirtualList
    items={props.result.rows}
    keyOf={({ line }) => `${line}`}
    renderItem={(deposit) => <DepositRow deposit={deposit} />}
    estimatedRowHeight={102}
    header={<Summary {...props} />}
  />
);
