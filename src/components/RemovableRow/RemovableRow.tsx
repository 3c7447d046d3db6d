import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../Button/Button';
import { IconButton } from '../IconButton/IconButton';
import { Row, type RowProps } from '../Row/Row';

/** At font scale 1. In a narrower window a text button would break an email address across lines. */
const MIN_WIDTH_FOR_TEXT_BUTTON = 360;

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
  const { width, fontScale } = useWindowDimensions();

  return (
    <Row
      {...rowProps}
      trailing={
        width < MIN_WIDTH_FOR_TEXT_BUTTON * fontScale ? (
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
