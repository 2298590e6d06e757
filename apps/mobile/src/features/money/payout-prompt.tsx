import { useQuery } from '@tanstack/react-query';
import { useCounts } from '@/data/account';
import { reads } from '@/data/reads';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { Wallet } from '@/ui/icons';
import { Notice } from '@/ui/notice';

export const PAYOUT_SETTINGS = '/payout-settings';

/** Shown while money is waiting for someone who has not said where to send it. */
export function PayoutPrompt() {
  const { t } = useText();
  if (!useCounts()?.needsPayoutMethod) return null;
  return (
    <Notice tone="warning" icon={Wallet} text={t('money.prompt')}>
      <Button kind="solid" label={t('money.setUp')} href={PAYOUT_SETTINGS} />
    </Notice>
  );
}

/** For a seller who has no payout method, before any money depends on it. */
export function PayoutHint() {
  const { t } = useText();
  if (useQuery(reads.payoutSettings()).data?.method !== null) return null;
  return (
    <Notice icon={Wallet} text={t('money.hint')}>
      <Button label={t('money.setUp')} href={PAYOUT_SETTINGS} />
    </Notice>
  );
}
