import { describeRefusal, isOpenAt, MINUTE_MS } from '@tackle/core';
import { useSite } from '@/data/account';
import { useTicker } from '@/data/timing';
import { useText } from '@/i18n';
import { formatTimeOfDay } from '@/i18n/dates';
import { Clock } from '@/ui/icons';
import { Notice } from '@/ui/notice';

/** Only informs: a phone's clock may be wrong, so it is the server that refuses an order. */
export function HoursNotice() {
  const { t, language } = useText();
  const site = useSite();
  const now = useTicker(MINUTE_MS);
  const hours = site?.checkoutHours;
  const isClosed = hours && !isOpenAt(hours, now);
  const sentences = [
    isClosed ? describeRefusal('CHECKOUT_CLOSED', language) : site?.hasBankFeed === false && t('checkout.byStaff'),
    hours &&
      t('checkout.hours', { opens: formatTimeOfDay(hours.opensMinute), closes: formatTimeOfDay(hours.closesMinute) }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return <Notice icon={Clock} tone={isClosed ? 'warning' : 'neutral'} text={sentences.join(' ')} />;
}
