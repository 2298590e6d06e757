import { isRefusal, limits, signInRequest, signUpRequest } from '@tackle/core';
import { useState } from 'react';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { FormError, TextField } from '@/ui/form/fields';
import { PasswordField } from '@/ui/form/password-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { session } from './session';

const intents = ['signIn', 'signUp'] as const;

export function SignInSheet({ onCancel }: { onCancel(): void }) {
  const { t } = useText();
  const [intent, setIntent] = useState<(typeof intents)[number]>('signIn');
  const isNew = intent === 'signUp';
  const form = useSchemaForm({
    schema: isNew ? signUpRequest : signInRequest,
    initial: { username: '', password: '' },
  });
  const submit = form.submit((credentials) =>
    session[intent](credentials).catch((error: unknown) => {
      if (!isRefusal(error, 'USERNAME_TAKEN')) throw error;
      form.showError('username', error);
    }),
  );

  return (
    <Sheet title={t('account.sheetTitle')} onClose={onCancel}>
      <Segmented
        options={intents.map((value) => ({ value, label: t(`account.tab.${value}`) }))}
        value={intent}
        onChange={(next) => {
          setIntent(next);
          form.clearErrors();
        }}
      />
      <TextField
        form={form}
        name="username"
        label={t('account.username')}
        hint={isNew ? t('account.usernameHint') : undefined}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('account.password')}
        hint={isNew ? t('account.passwordHint', { min: limits.password.min }) : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button kind="main" label={t(`account.submit.${intent}`)} onPress={submit} busy={form.formState.isSubmitting} />
    </Sheet>
  );
}
