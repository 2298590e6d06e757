import { useText } from '@/i18n';
import { Screen } from '@/ui/screen';
import { Missing } from '@/ui/states';

export function NotFoundScreen() {
  return (
    <Screen title={useText().t('common.appName')} backTo="/">
      <Missing />
    </Screen>
  );
}
