import { type Books, formatExactBaht } from '@tackle/core';
import { useQuery } from '@tanstack/react-query';
import { reads } from '@/data/reads';
import { useText } from '@/i18n';
import { Card, Column, Divider, Fact, Split } from '@/ui/layout';
import { Body } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { ReconciliationView } from './reconciliation';

function Equation({ books }: { books: Books }) {
  const { t } = useText();
  const shares = [
    ['unmatched', books.unmatchedSatang],
    ['escrow', books.escrowSatang],
    ['payouts_owed', books.payoutsOwedSatang],
    ['refunds_owed', books.refundsOwedSatang],
    ['fees', books.feesSatang],
  ] as const;
  return (
    <Card role="group" aria-label={t('books.equation')} title={t('books.equation')}>
      <Column gap={2}>
        {shares.map(([account, satang]) => (
          <Fact key={account} label={t(`books.account.${account}`)} value={formatExactBaht(satang)} />
        ))}
      </Column>
      <Divider />
      <Fact strong label={t('books.bankTotal')} value={formatExactBaht(books.bankSatang)} />
      <Text variant="caption" color="muted">
        {t('books.equationNote')}
      </Text>
    </Card>
  );
}

export function Balances() {
  const books = useQuery(reads.balances());
  const reconciliation = useQuery(reads.reconciliation());
  return (
    <Body width="wide">
      <Split
        main={<Loaded query={reconciliation}>{(data) => <ReconciliationView reconciliation={data} />}</Loaded>}
        aside={<Loaded query={books}>{(data) => <Equation books={data} />}</Loaded>}
      />
    </Body>
  );
}
