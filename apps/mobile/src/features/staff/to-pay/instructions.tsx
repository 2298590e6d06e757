import { banks, type Destination, decimalBaht, formatExactBaht, groupDigits, type ToPay } from '@tackle/core';
import { useSite } from '@/data/account';
import { useMoneyText } from '@/features/money/wording';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { CopyButton } from '@/ui/copy-button';
import { Download } from '@/ui/icons';
import { Card, Column, Row } from '@/ui/layout';
import { QrPicture, useQrSaving } from '@/ui/qr-picture';
import { Text } from '@/ui/text';

/** `copied` is the form that a bank app accepts, where that differs from what is easy to read. */
function Copyable({ label, shown, copied = shown }: { label: string; shown: string; copied?: string }) {
  const { t } = useText();
  return (
    <Row>
      <Column gap={0} grow>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="heading" selectable>
          {shown}
        </Text>
      </Column>
      <CopyButton label={t('toPay.copy', { what: label })} text={copied} />
    </Row>
  );
}

/** How the claimer pays: by a QR for the exact amount, or by details to copy. */
export function Instructions({ payment, destination }: { payment: ToPay; destination: Destination }) {
  const { t, language } = useText();
  const { destinationText } = useMoneyText();
  const { kind, payRef, qrPayload, amountSatang, recipient } = payment;
  const { bankCode, accountName, accountNumber, promptpayId } = destination;
  const { picture, saveQr } = useQrSaving(`${kind}-${payRef}`);
  const isTest = useSite()?.mode === 'test';
  if (qrPayload) {
    return (
      <>
        <QrPicture
          ref={picture}
          payload={qrPayload}
          amountSatang={amountSatang}
          heading={isTest ? t('toPay.testQr') : `${t(`money.kind.${kind}`)} · ${payRef}`}
          subject={recipient.displayName}
          details={[destinationText(destination)]}
          warning={t('toPay.payOnce')}
        />
        <Button icon={Download} label={t('checkout.saveQr')} onPress={saveQr} />
      </>
    );
  }
  const number = accountNumber ?? promptpayId ?? '';
  return (
    <Card title={bankCode ? banks[bankCode][language] : t('money.method.promptpay')} gap={8}>
      <Copyable
        label={t(bankCode ? 'money.accountNumber' : 'money.promptpayId')}
        shown={groupDigits(number)}
        copied={number}
      />
      {accountName ? <Copyable label={t('money.accountName')} shown={accountName} /> : null}
      <Copyable
        label={t('transfers.amount')}
        shown={formatExactBaht(amountSatang)}
        copied={decimalBaht(amountSatang)}
      />
    </Card>
  );
}
