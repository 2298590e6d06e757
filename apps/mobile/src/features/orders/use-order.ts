import { MINUTE_MS } from '@tackle/core';
import { useQuery } from '@tanstack/react-query';
import { reads } from '@/data/reads';

const WHILE_PAYING_MS = 15_000;

/** Signals keep an order fresh. Polling covers what sends none: a deadline that opens a move, or a blocked socket. */
export const useOrder = (id: string) =>
  useQuery({
    ...reads.order(id),
    refetchInterval: ({ state }) => (state.data?.state === 'awaiting_payment' ? WHILE_PAYING_MS : MINUTE_MS),
  });
