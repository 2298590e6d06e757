import { describeRefusal } from '@tackle/core';
import type { ReactNode } from 'react';
import { WithAccount } from '@/features/account/with-account';
import { useText } from '@/i18n';
import { Landmark } from '@/ui/icons';
import { Empty } from '@/ui/states';

export function StaffOnly({ children }: { children: ReactNode }) {
  const { language } = useText();
  return (
    <WithAccount>
      {(me) =>
        me.role === 'admin' ? children : <Empty icon={Landmark} title={describeRefusal('FORBIDDEN', language)} />
      }
    </WithAccount>
  );
}
