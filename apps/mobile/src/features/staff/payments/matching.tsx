import { type Candidate, formatExactBaht, type Suggestions } from '@tackle/core';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Badge } from '@/ui/badge';
import { Button, type ButtonProps } from '@/ui/button';
import { ConfirmButton } from '@/ui/confirm-button';
import { Check } from '@/ui/icons';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useOpenQueue } from '../queue';

interface PairProps {
  suggestions: Suggestions;
  order: Candidate;
  kind?: ButtonProps['kind'];
}

export const clearOrderOf = ({ unambiguous, open }: Suggestions): Candidate | undefined =>
  unambiguous ? open[0] : undefined;

export function Reasons({ order: { nameFits, claimed, placedAfterTransfer } }: { order: Candidate }) {
  const { t } = useText();
  return (
    <>
      {(nameFits || claimed) && (
        <Row wrap>
          {nameFits && <Badge tone="success" label={t('transfers.nameFits')} />}
          {claimed && <Badge tone="info" label={t('transfers.claimed')} />}
        </Row>
      )}
      {placedAfterTransfer && <Notice tone="warning" text={t('transfers.placedAfter')} />}
    </>
  );
}

/** With no rival there is nothing to weigh, so it does not ask. */
export function ClearMatchButton({ transferId, orderId }: { transferId: string; orderId: string }) {
  const { t } = useText();
  const { finish, takesFocus } = useOpenQueue();
  return (
    <Button
      kind="main"
      icon={Check}
      label={t('transfers.match')}
      autoFocus={takesFocus}
      onPress={() => finish(api.payments.match({ id: transferId, orderId }), t('transfers.matched'))}
    />
  );
}

/** Matches or re-orders after a question. It leaves an unambiguous order to `ClearMatchButton`. */
export function PayOrderButton({ suggestions, order, kind = 'solid' }: PairProps) {
  const { t } = useText();
  const { finish, takesFocus } = useOpenQueue();
  const { transfer, open } = suggestions;
  const way = order.canReorder ? 'reorder' : 'match';
  const isOffered = order.canReorder || (open.includes(order) && order !== clearOrderOf(suggestions));
  if (!isOffered || transfer.possibleDuplicate) return null;
  const question = {
    title: t(`transfers.${way}Question`),
    consequence: t(`transfers.${way}Consequence`, {
      amount: formatExactBaht(order.totalSatang),
      buyer: order.buyer.displayName,
    }),
    confirmLabel: t(`transfers.${way}Yes`),
    onConfirm: () => finish(api.payments[way]({ id: transfer.id, orderId: order.id }), t('transfers.matched')),
  };
  return (
    <ConfirmButton
      kind={kind}
      autoFocus={takesFocus && kind === 'main'}
      label={t(`transfers.${way}`)}
      question={question}
    />
  );
}
