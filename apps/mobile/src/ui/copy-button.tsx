import { setStringAsync } from 'expo-clipboard';
import { useText } from '@/i18n';
import { IconButton } from './button';
import { Copy } from './icons';
import { toast } from './toast';

export function CopyButton({ label, text }: { label: string; text: string }) {
  const { t } = useText();
  const copy = async () => (await setStringAsync(text)) && toast({ message: t('common.copied') });
  return <IconButton icon={Copy} color="primary" label={label} onPress={copy} />;
}
