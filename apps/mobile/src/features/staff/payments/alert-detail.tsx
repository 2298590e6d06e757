import { formatExactBaht, type TransferAlert } from '@tackle/core';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Detail, useOpenQueue } from '../queue';
import { TransferCard } from './transfer-card';

export function AlertDetail({ alert: { id, kind, amountSatang, transfer } }: { alert: TransferAlert }) {
  const { t } = useText();
  const { choose, finish } = useOpenQueue();
  const dismiss = () => finish(api.payments.dismissAlert({ id }), t('transfers.dismissed'));
  return (
    <Detail action={<Button label={t('transfers.dismiss')} onPress={dismiss} />}>
      <Notice tone="warning" text={t(`transfers.alertText.${kind}`, { amount: formatExactBaht(amountSatang) })} />
      <TransferCard transfer={transfer} isSubject>
        <Button label={t('staff.openTransfer')} onPress={() => choose(transfer.id)} />
      </TransferCard>
    </Detail>
  );
}
