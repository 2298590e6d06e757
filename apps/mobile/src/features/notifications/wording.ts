import { formatBaht, moveNames, moves, type Notification } from '@tackle/core';
import { usePathname } from 'expo-router';
import { PAYOUT_SETTINGS } from '@/features/money/payout-prompt';
import { useText } from '@/i18n';
import { Bell } from '@/ui/icons';
import { toast } from '@/ui/toast';

const screens = { order: '/orders', post: '/posts', user: '/users' };

export const opensPayoutSettings = ({ kind }: Notification): boolean =>
  kind === 'payout_method_changed' || kind === 'money_failed';

export const hrefOf = (notification: Notification): string =>
  opensPayoutSettings(notification) ? PAYOUT_SETTINGS : `${screens[notification.targetType]}/${notification.targetId}`;

const isAboutMove = (kind: string): kind is `order_${string}` => kind.startsWith('order_');

export function useHeadline(): (notification: Notification) => string {
  const { t } = useText();
  return ({ kind, params: { role = 'buyer', totalSatang = 0 } }) => {
    const facts = { total: formatBaht(totalSatang) };
    return isAboutMove(kind) ? t(`notifications.${kind}.${role}`, facts) : t(`notifications.${kind}`, facts);
  };
}

function isOwnDoing({ kind, params }: Notification): boolean {
  const move = moveNames.find((name) => kind === `order_${name}`);
  return move !== undefined && moves[move].by.every((actor) => actor === params.role);
}

/** Shows a notification as it arrives, unless the user caused it or is already looking at its subject. */
export function useAnnouncer(): (notification: Notification) => void {
  const headline = useHeadline();
  const path = usePathname();
  return (notification) => {
    const href = hrefOf(notification);
    if (!isOwnDoing(notification) && !path.startsWith(href))
      toast({ icon: Bell, message: headline(notification), href });
  };
}
