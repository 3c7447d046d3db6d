import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from '../Icon/Icon';
import { Row, type RowProps } from '../Row/Row';

type Props = Omit<RowProps, 'role' | 'trailing' | 'hasChevron'> & {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
};

/** One choice in a list, with a check mark when selected. */
export function OptionRow({
  isSelected,
  role = 'radio',
  ...rowProps
}: Props): ReactNode {
  return (
    <Row
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        isSelected && <Icon icon={Check} color="primary" strokeWidth={2.5} />
      }
      {...rowProps}
    />
  );
}
