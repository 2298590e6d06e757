import type { ListingStatus } from '@tackle/core';
import { useText } from '@/i18n';
import { Badge } from '@/ui/badge';

const tones = { active: 'success', reserved: 'warning', sold: 'info', removed: 'neutral' } as const;

export const StatusBadge = ({ status }: { status: ListingStatus }) => (
  <Badge label={useText().t(`listing.status.${status}`)} tone={tones[status]} />
);
