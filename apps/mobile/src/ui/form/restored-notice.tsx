import { useText } from '@/i18n';
import { Button } from '../button';
import { Row } from '../layout';
import { Text } from '../text';

export function RestoredNotice({ onDiscard }: { onDiscard(): void }) {
  const { t } = useText();
  return (
    <Row>
      <Text variant="caption" color="muted" grow>
        {t('common.draftRestored')}
      </Text>
      <Button kind="quiet" label={t('common.discardDraft')} onPress={onDiscard} />
    </Row>
  );
}
