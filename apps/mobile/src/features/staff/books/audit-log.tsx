import { useInfiniteQuery } from '@tanstack/react-query';
import { reads } from '@/data/reads';
import { useText } from '@/i18n';
import { ScrollText } from '@/ui/icons';
import { PagedList } from '@/ui/paged-list';
import { Empty } from '@/ui/states';
import { LogRow } from './log-row';

export function AuditLog() {
  const { t } = useText();
  return (
    <PagedList
      query={useInfiniteQuery(reads.auditLog())}
      width="fill"
      estimatedRowHeight={80}
      renderItem={({ action, staff, note, amountSatang, orderId, createdAt }) => (
        <LogRow
          title={t(`staff.action.${action}`)}
          detail={[staff.displayName, note]}
          amountSatang={amountSatang}
          at={createdAt}
          href={orderId ? `/orders/${orderId}` : undefined}
        />
      )}
      empty={<Empty icon={ScrollText} title={t('staff.noActions')} text={t('staff.noActionsText')} />}
    />
  );
}
