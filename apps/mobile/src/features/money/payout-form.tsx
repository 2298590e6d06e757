import { bankCodes, banks, HOUR_MS, limits, type PayoutSettings, payoutKinds, payoutMethodRequest } from '@tackle/core';
import { change } from '@/data/query-client';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { ChoiceField, FormError, TextField } from '@/ui/form/fields';
import { PasswordField } from '@/ui/form/password-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Clock } from '@/ui/icons';
import { Card } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';

/** Keeps no draft, since that would leave an account number and a password on the device. */
export function PayoutForm({ settings, onSaved }: { settings: PayoutSettings; onSaved(): void }) {
  const { t, language } = useText();
  const form = useSchemaForm({
    schema: payoutMethodRequest,
    initial: {
      kind: settings.method?.kind ?? 'promptpay',
      promptpayId: '',
      bankCode: '',
      accountNumber: '',
      accountName: '',
      password: '',
    },
    toRequest: ({ kind, promptpayId, password, bankCode, ...account }) =>
      kind === 'bank' ? { kind, password, bankCode: bankCode || null, ...account } : { kind, password, promptpayId },
  });
  const save = form.submit(async (method) => {
    await change(api.payouts.setMethod(method));
    toast({ message: t('common.saved') });
    onSaved();
  });
  const digits = { inputMode: 'numeric', autoComplete: 'off' } as const;

  return (
    <>
      <Card>
        <ChoiceField
          form={form}
          name="kind"
          label={t('money.sendTo')}
          options={payoutKinds.map((value) => ({ value, label: t(`money.method.${value}`) }))}
        />
        {form.watch('kind') === 'bank' ? (
          <>
            <ChoiceField
              form={form}
              name="bankCode"
              label={t('money.bank')}
              options={bankCodes.map((value) => ({ value, label: banks[value][language] }))}
            />
            <TextField form={form} name="accountNumber" label={t('money.accountNumber')} {...digits} />
            <TextField
              form={form}
              name="accountName"
              label={t('money.accountName')}
              hint={t('money.accountNameHint')}
            />
          </>
        ) : (
          <TextField
            form={form}
            name="promptpayId"
            label={t('money.promptpayId')}
            hint={t('money.promptpayHint')}
            {...digits}
          />
        )}
        <PasswordField
          form={form}
          name="password"
          label={t('account.password')}
          hint={t('money.passwordHint')}
          onSubmitEditing={save}
        />
      </Card>
      {settings.savingStartsHold && (
        <Notice tone="warning" icon={Clock} text={t('money.startsHold', { hours: limits.payoutHoldMs / HOUR_MS })} />
      )}
      <FormError form={form} pointToFields />
      <Button kind="main" label={t('common.save')} onPress={save} busy={form.formState.isSubmitting} />
    </>
  );
}
