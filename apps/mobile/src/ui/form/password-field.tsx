import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useText } from '@/i18n';
import { IconButton } from '../button';
import { Eye, EyeOff } from '../icons';
import { type FieldProps, TextField } from './fields';
import type { InputProps } from './input';

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values> & InputProps) {
  const { t } = useText();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
