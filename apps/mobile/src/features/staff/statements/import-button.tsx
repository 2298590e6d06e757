import { useText } from '@/i18n';
import { Button, type ButtonProps } from '@/ui/button';
import { FileUp } from '@/ui/icons';

export const ImportButton = (look: Pick<ButtonProps, 'kind' | 'icon' | 'style'>) => (
  <Button icon={FileUp} label={useText().t('statements.title')} href="/staff/import" {...look} />
);
