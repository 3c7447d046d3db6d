import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCapture, type CaptureTarget } from '../../hooks/useCapture';
import { useDraft } from '../../hooks/useDraft';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { Button } from '../Button/Button';
import { CaptureChips } from '../CaptureChips/CaptureChips';
import { ErrorText } from '../ErrorText/ErrorText';
import { DictationBlocked } from './DictationBlocked';
import { DictationView } from './DictationView';
import { useDictation } from './useDictation';
import { useStyles } from './VoiceSheet.styles';

export type VoiceSheetProps = {
  /** False during the exit animation. */
  isOpen: boolean;
  /** The draft that holds the transcript until Save or Cancel. */
  draftKey: string;
  target: CaptureTarget;
  onClose: () => void;
  onSaved?: () => void;
  /** The user prefers typing. */
  onEdit: () => void;
};

export function VoiceSheet({
  isOpen,
  draftKey,
  target,
  onClose,
  onSaved,
  onEdit,
}: VoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const dictation = useDictation(isOpen);
  const { status, transcript } = dictation;
  const [dismissedPhrase, setDismissedPhrase] = useState('');
  const { parsedCapture, errorMessage, saveCapture } = useCapture(
    transcript,
    dismissedPhrase,
  );
  const isBlocked = status === 'denied' || status === 'unavailable';

  // The draft keeps the transcript if the sheet closes unasked or the app is killed.
  const [, setDraftText] = useDraft(draftKey);
  useEffect(() => {
    setDraftText(transcript);
  }, [transcript, setDraftText]);

  const closeAndClearDraft = () => {
    setDraftText('');
    onClose();
  };
  const saveTranscript = () => {
    if (saveCapture({ ...target, source: 'voice' })) {
      closeAndClearDraft();
      onSaved?.();
    }
  };

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[
        styles.sheet,
        !isOpen && styles.closing,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.column}>
        {isBlocked ? (
          <DictationBlocked
            reason={status}
            onRetry={dictation.resumeListening}
          />
        ) : (
          <DictationView {...dictation} status={status} onEdit={onEdit}>
            <CaptureChips
              capture={parsedCapture}
              onDismissReminder={() =>
                setDismissedPhrase(parsedCapture.reminderPhrase ?? '')
              }
            />
            {errorMessage ? <ErrorText message={errorMessage} /> : null}
          </DictationView>
        )}
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={closeAndClearDraft}
            style={styles.action}
          />
          {isBlocked ? (
            <Button
              label={t('capture.voice.typeInstead')}
              onPress={onEdit}
              style={styles.action}
            />
          ) : (
            <Button
              label={t('common.save')}
              disabled={transcript === '' || !isOpen}
              onPress={saveTranscript}
              style={styles.action}
            />
          )}
        </View>
      </View>
    </View>
  );
}
