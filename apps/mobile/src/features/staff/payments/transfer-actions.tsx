import { depositBookings, formatExactBaht, type Suggestions } from '@tackle/core';
import { useState } from 'react';
import { change } from '@/data/query-client';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { ConfirmButton } from '@/ui/confirm-button';
import { Undo2 } from '@/ui/icons';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { NoteSheet } from '../note-sheet';
import { useOpenQueue } from '../queue';
import { ImportButton } from '../statements/import-button';

export function ReturnOffer({ suggestions: { transfer, actions, rivals } }: { suggestions: Suggestions }) {
  const { t } = useText();
  const { finish } = useOpenQueue();
  const { id, flag, status, onStatement } = transfer;
  if (!flag || status !== 'unmatched') return null;
  const question = {
    title: t('transfers.returnQuestion'),
    consequence: t('transfers.returnConsequence', { amount: formatExactBaht(transfer.amountSatang) }),
    confirmLabel: t('transfers.returnYes'),
    onConfirm: () => finish(api.payments.sendBack({ id }), t('transfers.returned')),
  };
  const canReturn = actions.includes('return');
  const canReorder = rivals.some((order) => order.canReorder);
  const awaitsStatement = !canReturn && (!onStatement || (flag === 'second' && !transfer.possibleDuplicate));
  const sentences = [
    t(`transfers.flagText.${flag}`),
    t(canReorder ? 'transfers.reorderOrReturn' : 'transfers.mustReturn'),
    awaitsStatement && t(onStatement ? 'transfers.awaitsFirst' : 'transfers.awaitsStatement'),
  ];
  return (
    <Notice tone="warning" text={sentences.filter(Boolean).join(' ')}>
      {canReturn ? (
        <ConfirmButton
          kind={canReorder ? 'outline' : 'main'}
          icon={Undo2}
          label={t('transfers.return')}
          question={question}
        />
      ) : (
        awaitsStatement && <ImportButton />
      )}
    </Notice>
  );
}

/** What else can be done with a transfer, beside paying an order or returning it. */
export function Corrections({
  suggestions: { transfer, actions },
  onLink,
}: {
  suggestions: Suggestions;
  onLink(): void;
}) {
  const { t } = useText();
  const { finish } = useOpenQueue();
  const [noting, setNoting] = useState<'unlink' | 'unbook' | 'void'>();
  const { id } = transfer;
  const amount = formatExactBaht(transfer.amountSatang);
  const bookingQuestion = (as: (typeof depositBookings)[number]) => ({
    title: t(`books.bookAs.${as}`),
    consequence: t('transfers.bookConsequence', { amount }),
    confirmLabel: t('books.bookYes'),
    onConfirm: () => finish(api.payments.book({ id, as }), t('books.booked')),
  });
  const send = {
    unlink: (note: string) => change(api.payments.unlink({ id, note })),
    unbook: (note: string) => change(api.payments.unbook({ id, note })),
    void: (note: string) => finish(api.payments.void({ id, note }), t('transfers.voided')),
  };
  const consequences = {
    unlink: t('transfers.unlinkConsequence'),
    unbook: t('transfers.unbookConsequence', { amount }),
    void: t(transfer.status === 'matched' ? 'transfers.voidMatchedConsequence' : 'transfers.voidConsequence', {
      amount,
    }),
  };
  const fill = { flexGrow: 1 };

  return (
    <>
      {actions.some((action) => action !== 'return') && (
        <Card gap={8}>
          <Text variant="label" color="muted">
            {t('transfers.otherwise')}
          </Text>
          <Row wrap>
            {actions.includes('link') && <Button label={t('transfers.link')} onPress={onLink} style={fill} />}
            {(['unlink', 'unbook'] as const)
              .filter((undo) => actions.includes(undo))
              .map((undo) => (
                <Button key={undo} label={t(`transfers.${undo}`)} onPress={() => setNoting(undo)} style={fill} />
              ))}
            {actions.includes('book') &&
              depositBookings.map((as) => (
                <ConfirmButton key={as} label={t(`books.bookAs.${as}`)} question={bookingQuestion(as)} style={fill} />
              ))}
            {actions.includes('void') && (
              <Button kind="danger" label={t('transfers.void')} onPress={() => setNoting('void')} style={fill} />
            )}
          </Row>
        </Card>
      )}
      {noting && (
        <NoteSheet
          draftKey={`${noting}/${id}`}
          title={t(`transfers.${noting}`)}
          consequence={consequences[noting]}
          noteLabel={t('staff.reason')}
          confirmLabel={t(`transfers.${noting}Yes`)}
          onConfirm={send[noting]}
          onClose={() => setNoting(undefined)}
        />
      )}
    </>
  );
}
