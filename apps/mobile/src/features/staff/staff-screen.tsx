import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useStaffCounts } from '@/data/account';
import { useText } from '@/i18n';
import { Segmented } from '@/ui/choices';
import { centeredColumn, Screen } from '@/ui/screen';
import { Missing } from '@/ui/states';
import { GUTTER, useIsWide } from '@/ui/theme';
import { BooksTab } from './books/books-tab';
import { PaymentsTab } from './payments/payments-tab';
import { QUEUE_WIDTH } from './queue';
import { StaffOnly } from './staff-only';
import { ToPayTab } from './to-pay/to-pay-tab';

function Desk() {
  const { t } = useText();
  const isWide = useIsWide();
  const counts = useStaffCounts();
  const { tab } = useLocalSearchParams<{ tab: string }>();
  const tabs = [
    { value: 'payments', label: t('staff.payments'), count: counts.payments, Content: PaymentsTab },
    { value: 'to-pay', label: t('staff.toPay'), count: counts.toPay, Content: ToPayTab },
    { value: 'books', label: t('staff.books'), Content: BooksTab },
  ];
  const Content = tabs.find(({ value }) => value === tab)?.Content ?? Missing;
  return (
    <View style={[centeredColumn('wide'), { flex: 1 }]}>
      <View style={isWide && { width: QUEUE_WIDTH, paddingHorizontal: GUTTER }}>
        <Segmented
          options={tabs}
          value={tab}
          onChange={(chosen) => router.setParams({ tab: chosen, view: undefined, item: undefined, order: undefined })}
        />
      </View>
      <Content />
    </View>
  );
}

export function StaffScreen() {
  return (
    <Screen title={useText().t('staff.title')} backTo="/me" width="wide">
      <StaffOnly>
        <Desk />
      </StaffOnly>
    </Screen>
  );
}
