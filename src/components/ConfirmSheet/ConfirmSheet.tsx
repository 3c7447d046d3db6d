import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { ErrorText } from '../ErrorText/ErrorText';
import { Paragraph } from '../Paragraph/Paragraph';
import { Sheet } from '../Sheet/Sheet';

type Props = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isDestructive = true,
  isLoading,
  error,
  ...sheetProps
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Paragraph>{message}</Paragraph>
      {error ? <ErrorText message={error} /> : null}
    </Sheet>
  );
}
