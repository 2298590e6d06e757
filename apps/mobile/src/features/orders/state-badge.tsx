import type { OrderState } from '@tackle/core';
import { useText } from '@/i18n';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';

const tones: Record<OrderState, Tone> = {
  awaiting_payment: 'warning',
  paid: 'info',
  shipped: 'info',
  completed: 'success',
  disputed: 'danger',
  refunded: 'neutral',
  cancelled: 'neutral',
};

export const StateBadge = ({ state }: { state: OrderState }) => (
  <Badge label={useText().t(`orders.state.${state}`)} tone={tones[state]} />
);
