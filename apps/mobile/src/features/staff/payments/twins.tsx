import type { Suggestions, Transfer } from '@tackle/core';
import { change } from '@/data/query-client';
import { useText } from '@/i18n';
import { api } from '@/services';
import { ConfirmButton } from '@/ui/confirm-button';
import { Notice } from '@/ui/notice';
import { useOpenQueue } from '../queue';
import { TransferCard } from './transfer-card';

/** Settles whether a hand entry and a statement's line are one deposit, from either side. */
export function Twins({ suggestions: { transfer, twins } }: { suggestions: Suggestions }) {
  const { t } = useText();
  const { finish } = useOpenQueue();
  if (twins.length === 0) return null;
  const isHandEntry = transfer.source === 'staff';

  const same = (twin: Transfer) => {
    const [entry, deposit] = isHandEntry ? [transfer, twin] : [twin, transfer];
    return {
      title: t('transfers.sameQuestion'),
      consequence: t('transfers.sameConsequence'),
      confirmLabel: t('transfers.sameYes'),
      onConfirm: () =>
        finish(api.payments.settleDuplicate({ id: entry.id, sameAsId: deposit.id }), t('transfers.settled')),
    };
  };
  const separateButton = (entry: Transfer) => (
    <ConfirmButton
      label={t('transfers.separate')}
      question={{
        title: t('transfers.separateQuestion'),
        consequence: t('transfers.separateConsequence'),
        confirmLabel: t('transfers.separateYes'),
        onConfirm: () => change(api.payments.settleDuplicate({ id: entry.id, sameAsId: null })),
      }}
    />
  );

  return (
    <>
      <Notice tone="warning" text={t('transfers.twinText')} />
      {twins.map((twin) => (
        <TransferCard key={twin.id} transfer={twin}>
          <ConfirmButton kind="solid" label={t('transfers.same')} question={same(twin)} />
          {!isHandEntry && separateButton(twin)}
        </TransferCard>
      ))}
      {isHandEntry && separateButton(transfer)}
    </>
  );
}
