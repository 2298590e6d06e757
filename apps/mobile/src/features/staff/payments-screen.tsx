import { describeRefusal, formatExactBaht, type Transfer } from '@tackle/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { useCounts } from '@/data/account';
import { reads } from '@/data/reads';
import { WithAccount } from '@/features/account/with-account';
import { useText } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { ChevronLeft, Inbox, Landmark, Plus } from '@/ui/icons';
import { Column, Row, useCardStyle } from '@/ui/layout';
import { itemsOf, PagedList } from '@/ui/paged-list';
import { Body, centeredColumn, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors, useIsWide } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { Touch } from '@/ui/touch';
import { TransferDetail } from './transfer-detail';
import { TransferSheet } from './transfer-sheet';

function TransferRow({ transfer, selected, onPress }: { transfer: Transfer; selected: boolean; onPress(): void }) {
  const { t, dateTime } = useText();
  const { primary, infoTint } = useColors();
  return (
    <Touch
      onPress={onPress}
      aria-current={selected}
      style={[useCardStyle(), { padding: 12 }, selected && { borderColor: primary, backgroundColor: infoTint }]}
    >
      <Row wrap>
        <Text variant="heading" grow>
          {formatExactBaht(transfer.amountSatang)}
        </Text>
        {transfer.flag && <Badge tone="warning" label={t(`staff.flag.${transfer.flag}`)} />}
      </Row>
      <Text variant="caption" numberOfLines={1}>
        {[transfer.senderRef, transfer.rawRef].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption" color="muted">
        {dateTime(transfer.receivedAt)}
      </Text>
    </Touch>
  );
}

function Payments() {
  const { t } = useText();
  const isWide = useIsWide();
  const query = useInfiniteQuery(reads.unmatchedTransfers());
  const [chosen, setChosen] = useState<Transfer>();
  const [entering, setEntering] = useState(false);
  const transfers = itemsOf(query.data);
  // A transfer that was just entered may lie beyond the pages loaded so far.
  const stillWaiting = transfers.find(({ id }) => id === chosen?.id) ?? (query.hasNextPage ? chosen : undefined);
  const shown = stillWaiting ?? (isWide ? transfers[0] : undefined);

  function onRecorded(transfer: Transfer) {
    setEntering(false);
    if (transfer.matchedOrderId) toast({ message: t('staff.matched') });
    else setChosen(transfer);
  }

  const detail = shown && (
    <Body>
      {!isWide && (
        <Button
          kind="quiet"
          icon={ChevronLeft}
          label={t('staff.backToQueue')}
          onPress={() => setChosen(undefined)}
          style={{ alignSelf: 'flex-start', margin: -12, marginBottom: -6 }}
        />
      )}
      <TransferDetail key={shown.id} transfer={shown} onMatched={() => setChosen(undefined)} />
    </Body>
  );
  const tab = { value: 'payments', label: t('staff.payments'), count: useCounts()?.unmatchedTransfers };
  const queue = (
    <PagedList
      query={query}
      width="fill"
      estimatedRowHeight={100}
      header={
        <Column>
          <Segmented options={[tab]} value={tab.value} onChange={() => setChosen(undefined)} />
          <Button icon={Plus} label={t('staff.enter')} onPress={() => setEntering(true)} />
        </Column>
      }
      renderItem={(transfer) => (
        <TransferRow transfer={transfer} selected={transfer.id === shown?.id} onPress={() => setChosen(transfer)} />
      )}
      empty={<Empty icon={Inbox} title={t('staff.none')} text={t('staff.noneText')} />}
    />
  );

  return (
    <View style={[centeredColumn('wide'), { flex: 1, flexDirection: 'row' }]}>
      {(isWide || !detail) && <View style={isWide ? { width: 420 } : { flex: 1 }}>{queue}</View>}
      {detail}
      {entering && <TransferSheet onRecorded={onRecorded} onClose={() => setEntering(false)} />}
    </View>
  );
}

export function PaymentsScreen() {
  const { t, language } = useText();
  return (
    <Screen title={t('staff.title')} backTo="/me" width="wide">
      <WithAccount>
        {(me) =>
          me.role === 'admin' ? <Payments /> : <Empty icon={Landmark} title={describeRefusal('FORBIDDEN', language)} />
        }
      </WithAccount>
    </Screen>
  );
}
