import { View } from 'react-native';
import { useText } from '@/i18n';
import { ChipGroup } from '@/ui/choices';
import { GUTTER } from '@/ui/theme';
import { useView } from '../use-view';
import { AuditLog } from './audit-log';
import { Balances } from './balances';
import { Ledger } from './ledger';

const views = ['balances', 'ledger', 'audit'] as const;
const contents = { balances: Balances, ledger: Ledger, audit: AuditLog };

export function BooksTab() {
  const { t } = useText();
  const view = useView(views);
  const Content = contents[view.value];
  return (
    <>
      <View style={{ paddingHorizontal: GUTTER, paddingTop: 12 }}>
        <ChipGroup
          {...view}
          label={t('staff.books')}
          options={views.map((value) => ({ value, label: t(`books.view.${value}`) }))}
        />
      </View>
      <Content />
    </>
  );
}
