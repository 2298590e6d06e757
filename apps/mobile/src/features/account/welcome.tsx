import { DAY_MS, limits, profileRequest } from '@tackle/core';
import { signOut } from '@/data/account';
import { change } from '@/data/query-client';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { CheckField, FormError } from '@/ui/form/fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Card } from '@/ui/layout';
import { Body } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { ContactFields } from './contact-fields';

const terms = ['escrow', 'honest', 'deadlines', 'data'] as const;

/** A new account's first step. */
export function Welcome() {
  const { t } = useText();
  const form = useSchemaForm({ schema: profileRequest, initial: { displayName: '', phone: '', acceptTerms: false } });
  const days = { shipDays: limits.shipWithinMs / DAY_MS, confirmDays: limits.confirmWithinMs / DAY_MS };
  return (
    <Body>
      <Heading variant="title">{t('account.welcome')}</Heading>
      <Card>
        <ContactFields form={form} />
      </Card>
      <Card title={t('account.termsTitle')} gap={8}>
        {terms.map((term) => (
          <Text key={term} variant="caption" color="muted">
            {t(`account.terms.${term}`, days)}
          </Text>
        ))}
        <CheckField form={form} name="acceptTerms" label={t('account.acceptTerms')} />
      </Card>
      <FormError form={form} />
      <Button
        kind="main"
        label={t('account.start')}
        onPress={form.submit((profile) => change(api.accounts.update(profile)))}
      />
      <Button kind="quiet" label={t('account.signOut')} onPress={signOut} />
    </Body>
  );
}
