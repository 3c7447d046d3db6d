import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton/IconButton';
import { TextField } from '../TextField/TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'trailing'> & {
  autoComplete: 'current-password' | 'new-password';
};

export function PasswordField(props: Props): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(
            isVisible ? 'accounts.password.hide' : 'accounts.password.show',
          )}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
