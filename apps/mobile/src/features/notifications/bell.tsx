import { useCounts } from '@/data/account';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Bell } from '@/ui/icons';

export function NotificationBell() {
  return (
    <IconButton
      icon={Bell}
      color="onBrand"
      label={useText().t('notifications.title')}
      count={useCounts()?.unreadNotifications}
      href="/notifications"
    />
  );
}
