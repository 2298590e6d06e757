import { type Order, paymentClaimRequest } from '@tackle/core';
import { useState } from 'react';
import { change } from '@/data/query-client';
import { PhotoField, uploadedUrls } from '@/features/photos/photo-field';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button, type ButtonProps } from '@/ui/button';
import { FormError } from '@/ui/form/fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export const isClaimOpen = ({ paymentClaim, paidAt }: Order): boolean =>
  paymentClaim?.state === 'open' && paidAt === null;

function ClaimSheet({ order, onClose }: { order: Order; onClose(): void }) {
  const { t } = useText();
  const form = useSchemaForm({
    schema: paymentClaimRequest,
    initial: { slipUrl: [] as string[] },
    toRequest: ({ slipUrl }) => ({ slipUrl: uploadedUrls(slipUrl)[0] ?? null }),
  });
  const claim = form.submit(async ({ slipUrl }) => {
    await change(api.payments.claimPaid({ id: order.id, slipUrl }));
    onClose();
  });
  return (
    <Sheet title={t('claim.havePaid')} onClose={onClose}>
      <Text>{t('claim.explanation')}</Text>
      <PhotoField
        form={form}
        name="slipUrl"
        label={t('claim.slipField')}
        hint={t('claim.slipHint')}
        purpose="slip"
        most={1}
      />
      <FormError form={form} />
      <Button kind="main" label={t('claim.send')} onPress={claim} />
    </Sheet>
  );
}

/** What staff answered, if they found nothing. */
export function NotFoundNotice({ order: { paymentClaim, paidAt } }: { order: Order }) {
  const { t } = useText();
  return paymentClaim?.state === 'not_found' && paidAt === null && <Notice tone="warning" text={t('claim.notFound')} />;
}

export function ClaimButton({ order, style }: { order: Order } & Pick<ButtonProps, 'style'>) {
  const { t } = useText();
  const [claiming, setClaiming] = useState(false);
  const isAccountedFor = order.state === 'cancelled' && order.strayTransfers.length > 0;
  return (
    <>
      {order.canClaimPayment && !isClaimOpen(order) && (
        <Button
          kind={isAccountedFor ? 'quiet' : 'outline'}
          label={t(isAccountedFor ? 'claim.paidAgain' : 'claim.havePaid')}
          onPress={() => setClaiming(true)}
          style={style}
        />
      )}
      {claiming && <ClaimSheet order={order} onClose={() => setClaiming(false)} />}
    </>
  );
}
