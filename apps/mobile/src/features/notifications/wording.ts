import { formatBaht, type MoveName, moves, type Notification } from '@tackle/core';
import { usePathname } from 'expo-router';
import { useText } from '@/i18n';
import { Bell } from '@/ui/icons';
import { toast } from '@/ui/toast';

const screens = { order: '/orders', post: '/posts', user: '/users' };

export const hrefOf = ({ targetType, targetId }: Notification): string => `${screens[targetType]}/${targetId}`;

export function useHeadline(): (notification: Notification) => string {
  const { t } = useText();
  return ({ kind, params: { role, totalSatang } }) =>
    kind === 'review_received'
      ? t('notifications.review_received')
      : t(`notifications.${kind}.${role}`, { total: formatBaht(totalSatang) });
}

function isOwnDoing({ kind, params }: Notification): boolean {
  const move = moves[kind.replace('order_', '') as MoveName];
  return kind !== 'review_received' && move.by.every((actor) => actor === params.role);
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
