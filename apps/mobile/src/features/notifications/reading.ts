import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useCounts } from '@/data/account';
import { api } from '@/services';

/** Notifications about what is on screen count as read. */
export function useReadWhileShown(targetId: string): void {
  const unread = useCounts()?.unreadNotifications ?? 0;
  const isFocused = useIsFocused();
  useEffect(() => {
    // If this fails they simply stay unread.
    if (isFocused && unread > 0) api.notifications.markRead({ targetId }).catch(() => undefined);
  }, [targetId, isFocused, unread]);
}
