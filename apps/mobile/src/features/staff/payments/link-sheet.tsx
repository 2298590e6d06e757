import { linkRequest } from '@tackle/core';
import { useDraftForm } from '@/data/drafts';
import { change } from '@/data/query-client';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { FormError, TextField } from '@/ui/form/fields';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function LinkSheet({ transferId, payRef, onClose }: { transferId: string; payRef: string; onClose(): void }) {
  const { t } = useText();
  const form = useDraftForm(`link/${transferId}/${payRef}`, {
    schema: linkRequest,
    initial: { order: payRef, note: '' },
  });
  const link = form.submit(async (fields) => {
    await change(api.payments.link({ id: transferId, ...fields }));
    form.dropDraft();
    onClose();
  });
  return (
    <Sheet title={t('transfers.link')} onClose={onClose}>
      <Text>{t('transfers.linkConsequence')}</Text>
      <TextField
        form={form}
        name="order"
        label={t('orders.reference')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!payRef}
      />
      <TextField
        form={form}
        name="note"
        label={t('transfers.evidence')}
        hint={t('transfers.evidenceHint')}
        autoFocus={Boolean(payRef)}
        onSubmitEditing={link}
      />
      <FormError form={form} />
      <Button kind="main" label={t('transfers.linkYes')} onPress={link} busy={form.formState.isSubmitting} />
    </Sheet>
  );
}
