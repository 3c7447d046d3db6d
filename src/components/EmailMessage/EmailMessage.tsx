import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { Text } from '../Text/Text';
import { useStyles } from './EmailMessage.styles';

type Props = {
  messageKey: 'accounts.code.sentTo' | 'accounts.password.changeMessage';
  email: string;
};

/** A sentence whose `<email/>` tag is drawn as the address in bold. Render it inside a `Text`. */
export function EmailMessage({ messageKey, email }: Props): ReactNode {
  return (
    <Trans
      i18nKey={messageKey}
      components={{ email: <BoldEmail email={email} /> }}
    />
  );
}

function BoldEmail({ email }: Pick<Props, 'email'>): ReactNode {
  const styles = useStyles();
  return <Text style={styles.email}>{email}</Text>;
}
