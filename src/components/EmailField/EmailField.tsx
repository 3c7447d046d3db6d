import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../TextField/TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'label'>;

export function EmailField(props: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('accounts.emailAddress')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
