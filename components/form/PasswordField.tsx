import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import { IconButton } from '../design-system/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values>(props: TextFieldProps<Values>) {
  const t = useTranslate();
  const [isShown, setIsShown] = useState(false);
  const reveal = (
    <IconButton
      icon={isShown ? EyeOff : Eye}
      tone="secondary"
      label={t(isShown ? 'common.hideTyped' : 'common.showTyped')}
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField secureTextEntry={!isShown} autoCapitalize="none" autoCorrect={false} accessory={reveal} {...props} />
  );
}
