import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { auth } from '@/services';
import { eraseDrafts } from './drafts';
import { reads } from './reads';

export const useSubject = (): string | null => useSyncExternalStore(auth.onChange, auth.subject);

export async function signOut(): Promise<void> {
  await auth.signOut();
  eraseDrafts();
}

export const useMeQuery = () => useQuery({ ...reads.me(), enabled: useSubject() !== null });

/** Undefined for a guest, and while loading. */
export const useMe = () => useMeQuery().data;

export function useCounts() {
  const me = useMe();
  return useQuery({ ...reads.counts(me?.role === 'admin'), enabled: me !== undefined }).data;
}

export function useStaffCounts() {
  const { unmatchedTransfers = 0, paymentClaims = 0, disbursementsToPay: toPay = 0 } = useCounts() ?? {};
  const payments = unmatchedTransfers + paymentClaims;
  return { payments, toPay, total: payments + toPay };
}

export const useSite = () => useQuery(reads.site()).data;
