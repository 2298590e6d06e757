import { cancelMoves, formatExactBaht, type Order } from '@tackle/core';
import { change } from '@/data/query-client';
import { useText } from '@/i18n';
import { api } from '@/services';
import { ConfirmButton } from '@/ui/confirm-button';

export function CancelButton({ order }: { order: Order }) {
  const { t } = useText();
  const move = cancelMoves.find((name) => order.moves.includes(name));
  if (!move) return null;
  const question = {
    title: t('orders.cancelQuestion'),
    consequence: t(`orders.cancelConsequence.${move}`, { amount: formatExactBaht(order.totalSatang) }),
    confirmLabel: t('orders.cancelYes'),
    destructive: true,
    onConfirm: () => change(api.orders.cancel({ id: order.id })),
  };
  return (
    <ConfirmButton
      kind={move === 'cancel_unshipped' ? 'outline' : 'quiet'}
      label={t(`orders.cancel.${move}`)}
      question={question}
    />
  );
}

export function ConfirmReceivedButton({ order }: { order: Order }) {
  const { t } = useText();
  if (!order.moves.includes('confirm')) return null;
  const question = {
    title: t('orders.confirmQuestion'),
    consequence: t('orders.confirmConsequence', { amount: formatExactBaht(order.totalSatang) }),
    confirmLabel: t('orders.confirmYes'),
    onConfirm: () => change(api.orders.confirm({ id: order.id })),
  };
  return <ConfirmButton kind="main" label={t('orders.confirm')} question={question} />;
}
