import Mic from 'lucide-react-native/icons/mic';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import type { CaptureTarget } from '../../hooks/useCapture';
import { durationsMs } from '../../theme';
import { IconButton } from '../IconButton/IconButton';
import { useModalQueue } from '../Sheet/ModalQueue';
import { useCloseOnBlur } from '../Sheet/useCloseOnBlur';
import { VoiceSheet } from './VoiceSheet';
import { useStyles } from './VoiceSheet.styles';

type Props = {
  target: CaptureTarget;
  onSaved?: () => void;
  /** The user prefers typing. Called once the sheet is gone, when an input can take focus. */
  onEdit: (transcript: string) => void;
};

/** The microphone button, and the full-screen modal that it opens. */
export function VoiceButton({ target, onSaved, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isOpen, setIsOpen] = useState(false);
  const { isFirst, dequeue } = useModalQueue(isOpen);
  const transcriptToEdit = useRef<string>(null);

  const openSheet = () => {
    Keyboard.dismiss();
    transcriptToEdit.current = null;
    setIsOpen(true);
  };
  const closeSheet = () => setIsOpen(false);
  useCloseOnBlur(isOpen, closeSheet);
  const handleHidden = () => {
    dequeue();
    if (transcriptToEdit.current !== null) {
      onEdit(transcriptToEdit.current);
    }
  };

  return (
    <>
      <IconButton
        variant="primary"
        icon={Mic}
        label={t('capture.voice.title')}
        onPress={openSheet}
      />
      {isFirst && (
        <Modal
          isVisible={isOpen}
          aria-label={t('capture.voice.title')}
          hasBackdrop={false}
          statusBarTranslucent
          useNativeDriver={Platform.OS !== 'web'}
          animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
          animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
          animationInTiming={durationsMs.long}
          animationOutTiming={durationsMs.medium}
          onBackButtonPress={closeSheet}
          onModalHide={handleHidden}
          style={styles.modal}
        >
          <VoiceSheet
            isOpen={isOpen}
            target={target}
            onCancel={closeSheet}
            onSaved={() => {
              closeSheet();
              onSaved?.();
            }}
            onEdit={transcript => {
              transcriptToEdit.current = transcript;
              closeSheet();
            }}
          />
        </Modal>
      )}
    </>
  );
}
