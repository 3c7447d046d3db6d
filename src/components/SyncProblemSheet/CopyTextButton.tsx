import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import { Button } from '../Button/Button';
import { ErrorText } from '../ErrorText/ErrorText';

/** Shows the outcome itself, because its sheet covers the toast. */
export function CopyTextButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isCopied, setIsCopied] = useState<boolean | null>(null);

  return (
    <>
      {isCopied === false && <ErrorText message={t('common.copyFailed')} />}
      <Button
        label={isCopied ? t('common.copied') : t('errors.syncProblemCopy')}
        icon={isCopied ? Check : Copy}
        onPress={async () => setIsCopied(await copyText(text))}
      />
    </>
  );
}
