import { sentRequest, type ToPay } from '@tackle/core';
import { useState } from 'react';
import { useDraftForm } from '@/data/drafts';
import { change } from '@/data/query-client';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { ConfirmButton } from '@/ui/confirm-button';
import { FormError, TextField } from '@/ui/form/fields';
import { Check } from '@/ui/icons';
import { Card, Row } from '@/ui/layout';
import { useIsWide } from '@/ui/theme';
import { NoteSheet } from '../note-sheet';
import { useOpenQueue } from '../queue';

/** The ways to end a claim. Typing the bank's reference is the confirmation that the money went. */
export function Closing({ payment: { id, actions } }: { payment: ToPay }) {
  const { t } = useText();
  const isWide = useIsWide();
  const { finish, takesFocus } = useOpenQueue();
  const [arrivedUnclaimed] = useState(actions.includes('claim'));
  const [failing, setFailing] = useState(false);
  const form = useDraftForm(`sent/${id}`, { schema: sentRequest, initial: { bankRef: '' } });
  const markSent = form.submit(async ({ bankRef }) => {
    await finish(api.disbursements.markSent({ id, bankRef }), t('toPay.markedSent'));
    form.dropDraft();
  });
  const release = {
    title: t('toPay.releaseQuestion'),
    consequence: t('toPay.releaseConsequence'),
    confirmLabel: t('toPay.releaseYes'),
    destructive: true,
    onConfirm: () => change(api.disbursements.release({ id })),
  };

  return (
    <>
      <FormError form={form} />
      {actions.includes('sent') && (
        <Card>
          <TextField
            form={form}
            name="bankRef"
            label={t('transfers.rawRef')}
            hint={t('toPay.bankRefHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus={takesFocus || (isWide && arrivedUnclaimed)}
            onSubmitEditing={markSent}
          />
          <Button
            kind="main"
            icon={Check}
            label={t('toPay.markSent')}
            onPress={markSent}
            busy={form.formState.isSubmitting}
          />
          <Row wrap gap={0} style={{ justifyContent: 'space-around', marginVertical: -8 }}>
            {actions.includes('failed') && (
              <Button kind="quiet" label={t('toPay.failed')} onPress={() => setFailing(true)} />
            )}
            {actions.includes('release') && (
              <ConfirmButton kind="quiet" label={t('toPay.release')} question={release} />
            )}
          </Row>
        </Card>
      )}
      {failing && (
        <NoteSheet
          draftKey={`failed/${id}`}
          title={t('toPay.failedQuestion')}
          consequence={t('toPay.failedConsequence')}
          noteLabel={t('toPay.failedNote')}
          confirmLabel={t('toPay.failedYes')}
          onConfirm={(note) => finish(api.disbursements.markFailed({ id, note }), t('toPay.markedFailed'))}
          onClose={() => setFailing(false)}
        />
      )}
    </>
  );
}
