import { couriers, type Order, shipmentRequest } from '@tackle/core';
import { useDraftForm } from '@/data/drafts';
import { change } from '@/data/query-client';
import { PhotoField, uploadedUrls } from '@/features/photos/photo-field';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/choices';
import { FormError, TextField } from '@/ui/form/fields';
import { Truck } from '@/ui/icons';
import { Card, Column } from '@/ui/layout';

export function ShipForm({ order }: { order: Order }) {
  const { t, language } = useText();
  const form = useDraftForm(`shipment/${order.id}`, {
    schema: shipmentRequest,
    initial: { courier: '', trackingNo: '', shipProofUrl: [] as string[] },
    toRequest: (typed) => ({ ...typed, shipProofUrl: uploadedUrls(typed.shipProofUrl)[0] }),
  });
  const ship = form.submit(async (shipment) => {
    await change(api.orders.ship({ id: order.id, ...shipment }));
    form.dropDraft();
  });
  const names = couriers.map((courier) =>
    language === 'th' && courier.name === 'Thailand Post' ? courier.thaiName : courier.name,
  );
  const chosen = form.watch('courier');

  return (
    <Card title={t('orders.shipTitle')}>
      <Column gap={2}>
        <TextField form={form} name="courier" label={t('orders.courier')} autoCorrect={false} />
        <ChipRow>
          {names.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === chosen}
              onPress={() => form.setValue('courier', name, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      </Column>
      <TextField
        form={form}
        name="trackingNo"
        label={t('orders.trackingNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PhotoField
        form={form}
        name="shipProofUrl"
        label={t('orders.proof')}
        hint={t('orders.proofHint')}
        purpose="ship_proof"
        most={1}
      />
      <FormError form={form} />
      <Button kind="main" icon={Truck} label={t('orders.markShipped')} onPress={ship} />
    </Card>
  );
}
