import { useSite } from '@/data/account';
import { useText } from '@/i18n';
import { FlaskConical, type IconType, WifiOff } from '@/ui/icons';
import { Row } from '@/ui/layout';
import { Icon, Text } from '@/ui/text';
import { type Tone, useColors } from '@/ui/theme';

function Banner({ icon, tone, text }: { icon: IconType; tone: Tone; text: string }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row
      gap={6}
      role="status"
      style={{ backgroundColor, justifyContent: 'center', paddingHorizontal: 12, paddingVertical: 2 }}
    >
      <Icon icon={icon} color={tone} size={14} />
      <Text variant="caption" color={tone} style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

export function Banners({ offline }: { offline: boolean }) {
  const { t } = useText();
  const site = useSite();
  return (
    <>
      {site?.mode === 'test' && <Banner icon={FlaskConical} tone="warning" text={t('common.testMode')} />}
      {offline && <Banner icon={WifiOff} tone="neutral" text={t('common.offline')} />}
    </>
  );
}
