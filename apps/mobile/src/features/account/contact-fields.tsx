import type { FieldValues, Path } from 'react-hook-form';
import { useText } from '@/i18n';
import { TextField } from '@/ui/form/fields';
import type { AnyForm } from '@/ui/form/use-schema-form';

export function ContactFields<Values extends FieldValues & { displayName: string; phone: string }>({
  form,
}: {
  form: AnyForm<Values>;
}) {
  const { t } = useText();
  return (
    <>
      <TextField
        form={form}
        name={'displayName' as Path<Values>}
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="nickname"
      />
      <TextField
        form={form}
        name={'phone' as Path<Values>}
        label={t('account.phone')}
        hint={t('account.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
      />
    </>
  );
}
