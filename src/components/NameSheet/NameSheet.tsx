import type { ReactNode } from 'react';
import { Sheet } from '../Sheet/Sheet';
import { NameForm, type NameFormProps } from './NameForm';

type Props = NameFormProps & { isVisible: boolean; title: string };

export function NameSheet({
  isVisible,
  title,
  ...formProps
}: Props): ReactNode {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}
