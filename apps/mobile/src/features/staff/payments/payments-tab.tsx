import { type ClearMatch, formatExactBaht, MOST_CLEAR_MATCHES, type Transfer } from '@tackle/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { change } from '@/data/query-client';
import { reads } from '@/data/reads';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { ConfirmButton } from '@/ui/confirm-button';
import { Inbox, ListChecks, Plus } from '@/ui/icons';
import { Column, Row } from '@/ui/layout';
import { itemsOf } from '@/ui/paged-list';
import { Empty, Failed } from '@/ui/states';
import { useIsWide } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { Queue } from '../queue';
import { ImportButton } from '../statements/import-button';
import { useQueue } from '../use-queue';
import { AlertDetail } from './alert-detail';
import { ClaimDetail } from './claim-detail';
import { PaymentRow, type Waiting } from './payment-row';
import { TransferDetail } from './transfer-detail';
import { TransferSheet } from './transfer-sheet';

/** Every "I have paid" order, then the alerts. */
function useUrgent() {
  const claims = useInfiniteQuery(reads.paymentClaims());
  const alerts = useQuery(reads.paymentAlerts());
  const { hasNextPage, isFetching, isError, fetchNextPage } = claims;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return {
    items: useMemo(
      () => claims.data && alerts.data && [...itemsOf(claims.data), ...alerts.data.items],
      [claims.data, alerts.data],
    ),
    failed: [claims, alerts].find(({ data, error }) => error && !data),
  };
}

function MatchAllButton({ matches, onMatched }: { matches: ClearMatch[]; onMatched(): void }) {
  const { t } = useText();
  const total = matches.length;
  const amount = formatExactBaht(matches.reduce((sum, { order }) => sum + order.totalSatang, 0));
  const question = {
    title: t('transfers.matchAllQuestion', { total }),
    consequence: t('transfers.matchAllConsequence', { amount }),
    confirmLabel: t('transfers.matchAllYes'),
    async onConfirm() {
      const transferIds = matches.map(({ transferId }) => transferId);
      const { matchedCount } = await change(api.payments.matchClear({ transferIds }));
      toast({ message: t('transfers.matchedAll', { matched: matchedCount, total }) });
      onMatched();
    },
  };
  return (
    <ConfirmButton kind="solid" icon={ListChecks} label={t('transfers.matchAll', { total })} question={question} />
  );
}

export function PaymentsTab() {
  const { t } = useText();
  const urgent = useUrgent();
  const queue = useQueue<Waiting>(useInfiniteQuery(reads.unmatchedTransfers()), urgent.items);
  const clearMatches = useQuery(reads.clearMatches()).data?.items.slice(0, MOST_CLEAR_MATCHES) ?? [];
  const clearIds = new Set(clearMatches.map(({ transferId }) => transferId));
  const [entering, setEntering] = useState(false);

  function onRecorded({ id, status, wasKnown }: Transfer & { wasKnown: boolean }) {
    setEntering(false);
    if (wasKnown) toast({ message: t('transfers.wasKnown') });
    else if (status === 'matched') toast({ message: t('transfers.matched') });
    if (wasKnown || status !== 'matched') queue.choose(id);
  }

  function renderDetail(id: string) {
    const item = urgent.items?.find((urgentItem) => urgentItem.id === id);
    if (!item) return <TransferDetail id={id} />;
    return 'claimedAt' in item ? <ClaimDetail claim={item} /> : <AlertDetail alert={item} />;
  }

  // Without their icons, both fit on one line of a phone.
  const headerButton = { style: { flexGrow: 1 }, ...(!useIsWide() && { icon: undefined }) };
  const header = (
    <Column gap={8}>
      <Row wrap>
        <Button icon={Plus} {...headerButton} label={t('transfers.enter')} onPress={() => setEntering(true)} />
        <ImportButton {...headerButton} />
      </Row>
      {clearMatches.length > 1 && <MatchAllButton matches={clearMatches} onMatched={() => queue.choose()} />}
      {urgent.failed && <Failed error={urgent.failed.error} retry={urgent.failed.refetch} />}
    </Column>
  );
  return (
    <>
      <Queue
        state={queue}
        header={header}
        backLabel={t('transfers.backToQueue')}
        renderRow={(item) => <PaymentRow item={item} isClear={clearIds.has(item.id)} />}
        renderDetail={renderDetail}
        empty={<Empty icon={Inbox} title={t('transfers.none')} text={t('transfers.noneText')} />}
      />
      {entering && <TransferSheet onRecorded={onRecorded} onClose={() => setEntering(false)} />}
    </>
  );
}
