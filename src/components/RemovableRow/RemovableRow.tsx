import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Button } from '../Button/Button';
import { IconButton } from '../IconButton/IconButton';
import { Row, type RowProps } from '../Row/Row';

type Props = Omit<RowProps, 'onPress' | 'trailing'> & {
  removeText: string;
  /** The button's accessible name, which also names the row. */
  removeLabel: string;
  onRemove: () => void;
};

export function RemovableRow({
  removeText,
  removeLabel,
  onRemove,
  ...rowProps
}: Props): ReactNode {
  const isNarrow = useIsNarrow();

  return (
    <Row
      {...rowProps}
      trailing={
        isNarrow ? (
          <IconButton
            icon={Minus}
            label={removeLabel}
            variant="destructiveTonal"
            onPress={onRemove}
          />
        ) : (
          <Button
            label={removeText}
            aria-label={removeLabel}
            variant="destructiveText"
            size="inline"
            onPress={onRemove}
          />
        )
      }
    />
  );
}
